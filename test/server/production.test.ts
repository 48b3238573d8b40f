// Runs the bundle that `npm run build:server` makes, in child processes.
import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { mkdtemp, rm, utimes, writeFile } from "node:fs/promises";
import { get as getHttps } from "node:https";
import { tmpdir } from "node:os";
import path from "node:path";

import { generate as generateCertificate } from "selfsigned";
import { beforeAll, beforeEach, describe, expect, it, onTestFinished } from "vitest";

import { createOfficeClient } from "@/dev/office/officeClient";
import { createTemporaryDatabase } from "@/dev/services/postgres";
import {
  buildEnvironment,
  buildProductionBundle,
  BUNDLE_DIRECTORY,
  PROXY_HEADERS,
  spawnServer,
} from "@/dev/services/serverProcess";
import { startTestServer, type TestServer } from "@/dev/services/testServer";
import { getExamPath } from "@/server/office/paths";
import { generatePageKey } from "@/server/pages/pageKeys";
import { checkObject } from "@/server/storage/verifyMedia";
import {
  buildUploadForm,
  countFiles,
  createJpeg,
  createTeacherClient,
  sendRequest,
  type TeacherClient,
} from "@/test/support/apiClient";
import { startPartialUpload } from "@/test/support/partialUpload";
import { openSignIn } from "@/test/support/signInForms";
import { startTcpProxy } from "@/test/support/tcpProxy";

const POLL_OPTIONS = { timeout: 20_000 };
let services: TestServer;
let client: TeacherClient;

beforeAll(buildProductionBundle);

/** Returns its teardown, which Vitest runs after the hook's scope. */
async function startServices() {
  services = await startTestServer();
  client = await createTeacherClient(services);
  return services.stop;
}

async function startInstance(settings = {}) {
  const instance = await spawnServer({
    ...buildEnvironment(services),
    DATABASE_POOL_SIZE: "2",
    ...settings,
  });
  onTestFinished(async () => void (await instance.stop("SIGKILL")));
  return instance;
}

function runScript(name: string, args: string[] = [], settings = {}) {
  const env = { ...buildEnvironment(services), ...settings };
  return new Promise<{ exitCode: unknown; stdout: string; stderr: string }>((resolve) => {
    execFile(
      process.execPath,
      [path.join(BUNDLE_DIRECTORY, name), ...args],
      { env },
      (error, stdout, stderr) => resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}

describe("npm start", () => {
  beforeAll(startServices);

  it("exits and names a malformed setting", async () => {
    expect(await runScript("main.js", [], { SMTP_URL: "mail" })).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining("SMTP_URL must be"),
    });
  });

  it("exits and names the setting of a database that it cannot open", async () => {
    const url = new URL(services.databaseUrl);
    url.pathname += "_missing";
    expect(await runScript("main.js", [], { DATABASE_URL: url.href })).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(/DATABASE_URL.*_missing/),
    });
  });

  it("starts, and names the setting, when the mail server does not answer", async () => {
    const smtpProxy = await startTcpProxy(services.mailbox.smtpUrl);
    onTestFinished(smtpProxy.stop);
    smtpProxy.setMode("reset");

    const { logLines } = await startInstance({ SMTP_URL: smtpProxy.url });
    await expect.poll(() => logLines.join(), POLL_OPTIONS).toContain("SMTP_URL");
  });

  it("migrates an empty database when two instances start together", async () => {
    const database = await createTemporaryDatabase();
    onTestFinished(database.drop);
    const settings = { DATABASE_URL: database.url };

    for (const { url } of await Promise.all([startInstance(settings), startInstance(settings)])) {
      // Rejecting a token takes a query on the migrated tables.
      const { body } = await sendRequest(`${url}/sessions`, {
        token: "unknown",
        headers: PROXY_HEADERS,
      });
      expect(body.code).toBe("unauthenticated");
    }
  });

  it("completes a sign-in whose requests alternate between two instances", async () => {
    const instances = await Promise.all([startInstance(), startInstance()]);
    let requestCount = 0;
    const loadBalancer = {
      mailbox: services.mailbox,
      get url() {
        return instances[requestCount++ % instances.length].url;
      },
    };

    const tab = openSignIn(loadBalancer, { headers: PROXY_HEADERS });
    const { grant } = await tab.proveEmail(client.teacher.email);
    expect((await tab.exchangeGrant(grant)).body.user.id).toBe(client.teacher.id);
  });

  it("renders an exam's preview with the PDF worker in server/dist", async () => {
    const { schoolId, examId } = client.session;
    const administrator = await services.createUser({ schoolId, isAdministrator: true });
    const token = await services.createToken(administrator.id, "office");
    const office = createOfficeClient((await startInstance()).url, token, PROXY_HEADERS);

    const { headers } = await office.getPage(`${getExamPath(examId)}/preview.png`);
    expect(headers.get("content-type")).toBe("image/png");
  });

  it("serves only TLS when given certificate files", async () => {
    const { cert, private: key } = await generateCertificate(
      [{ name: "commonName", value: "localhost" }],
      {
        keyType: "ec",
        algorithm: "sha256",
        extensions: [{ name: "subjectAltName", altNames: [{ type: 7, ip: "127.0.0.1" }] }],
      },
    );
    const directory = await mkdtemp(path.join(tmpdir(), "sheaf-tls-"));
    onTestFinished(() => rm(directory, { recursive: true }));
    const files = {
      TLS_CERT_FILE: path.join(directory, "cert.pem"),
      TLS_KEY_FILE: path.join(directory, "key.pem"),
    };
    await Promise.all([writeFile(files.TLS_CERT_FILE, cert), writeFile(files.TLS_KEY_FILE, key)]);
    const { url } = await startInstance({ ...files, TRUSTED_PROXIES: "" });

    const [response] = await once(getHttps(`${url}/ping`, { ca: cert, agent: false }), "response");
    expect(response.resume().statusCode).toBe(204);
    await expect(fetch(`${url.replace("https:", "http:")}/ping`)).rejects.toThrow();
  });

  it("finishes an upload in flight on SIGTERM, then exits", async () => {
    const instance = await startInstance();
    const jpeg = await createJpeg();
    const headers = { ...PROXY_HEADERS, authorization: `Bearer ${client.token}` };
    const upload = await startPartialUpload(
      instance.url + client.pagesPath,
      buildUploadForm(jpeg),
      headers,
    );
    await expect.poll(() => countFiles(services.mediaDirectory), POLL_OPTIONS).toBe(1);

    const exitCode = instance.stop("SIGTERM");
    await expect
      .poll(() => instance.logLines.join(), POLL_OPTIONS)
      .toContain("finishing requests in flight");
    const { body: receipt } = await upload.finish();

    expect(await services.storage.read(receipt.remoteKey)).toEqual(jpeg);
    expect(await exitCode).toBe(0);
  });
});

describe("npm run verify", () => {
  beforeEach(startServices);

  const uploadObject = async (jpeg?: Buffer): Promise<string> =>
    (await client.uploadPage({}, jpeg)).body.remoteKey;
  const getObjectPath = (key: string) => path.join(services.mediaDirectory, key);

  async function putOrphan(jpeg: Buffer, modifiedAt = new Date(0)) {
    const key = generatePageKey(client.session.schoolId, client.session.id);
    await services.storage.put(key, jpeg);
    await utimes(getObjectPath(key), modifiedAt, modifiedAt);
    return key;
  }

  it("passes when every row has its bytes", async () => {
    await Promise.all(Array.from({ length: 40 }, () => uploadObject()));
    const { exitCode, stdout } = await runScript("verify.js");
    expect(JSON.parse(stdout)).toEqual({
      intact: 40,
      missing: 0,
      corrupt: 0,
      orphaned: 0,
      pruned: 0,
    });
    expect(exitCode).toBe(0);
  });

  it("fails and names each missing or corrupt object", async () => {
    const [missingKey, corruptKey] = [await uploadObject(), await uploadObject()];
    const sourcePdfKey = `${randomUUID()}.pdf`;
    await rm(getObjectPath(missingKey));
    await writeFile(getObjectPath(corruptKey), await createJpeg());
    await services.db.updateTable("exams").set({ sourcePdfKey }).execute();

    const { exitCode, stdout } = await runScript("verify.js");
    expect(stdout).toContain(`missing ${missingKey}`);
    expect(stdout).toContain(`corrupt ${corruptKey}`);
    expect(stdout).toContain(`missing ${sourcePdfKey}`);
    expect(exitCode).toBe(1);
  });

  it("prunes an orphan only if it is old and a capture has the same bytes intact", async () => {
    const [intactJpeg, lostJpeg] = [await createJpeg(), await createJpeg()];
    await rm(getObjectPath(await uploadObject(lostJpeg)));
    const keptKeys = [
      await uploadObject(intactJpeg),
      await putOrphan(intactJpeg, new Date()),
      await putOrphan(lostJpeg),
      await putOrphan(await createJpeg()),
    ];
    const redundantKey = await putOrphan(intactJpeg);

    await runScript("verify.js", ["--prune"]);
    expect(await checkObject(services.storage, redundantKey)).toBe("missing");
    for (const key of keptKeys) expect(await checkObject(services.storage, key)).toBe("intact");
  });
});

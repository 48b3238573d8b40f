import { randomUUID } from "node:crypto";

import { afterAll, beforeAll, beforeEach, describe, expect, it } from "vitest";

import { startTestServer, type TestServer } from "@/dev/services/testServer";
import { consumeRateLimits, type RateLimit } from "@/server/auth/rateLimits";
import { sendRecoveryCode } from "@/server/auth/recoveryCodes";
import { hashSecret } from "@/server/auth/secrets";
import { CODE_LENGTH, MAX_CODE_ATTEMPTS } from "@/server/auth/signInCodes";
import { getSignInLimits, SIGN_IN_LIMITS } from "@/server/auth/signInLimits";
import { deleteExpiredRows } from "@/server/db/expiry";
import { sendRequest } from "@/test/support/apiClient";
import { openSignIn } from "@/test/support/signInForms";

const logLines: string[] = [];
let server: TestServer;
let teacher: Awaited<ReturnType<TestServer["createUser"]>>;
let tab: ReturnType<typeof openSignIn>;

beforeAll(async () => {
  server = await startTestServer({
    trustedProxies: ["127.0.0.1"],
    log: { level: "info", stream: { write: (line) => logLines.push(line) } },
  });
});
afterAll(() => server.stop());
beforeEach(async () => {
  const school = await server.createSchool({ name: "Hillside" });
  teacher = await server.createUser({ schoolId: school.id, displayName: "Zoë Fischer" });
  tab = openSignIn(server);
});

/** The address only appears in a header, as the trusted proxy would report it. */
function openSignInFrom(ip: string) {
  return openSignIn(server, { headers: { "x-forwarded-for": ip } });
}

function getWrongCode(code: string): string {
  return code === "000000" ? "000001" : "000000";
}

function expireRows(table: "signInCodes" | "grants" | "rateLimits" | "tokens") {
  return server.db
    .updateTable(table)
    .set({ expiresAt: new Date(0) })
    .execute();
}

function runInParallel<Result>(count: number, action: (index: number) => Promise<Result>) {
  return Promise.all(Array.from({ length: count }, (_, index) => action(index)));
}

describe("signing in", () => {
  it("gives a teacher a working token", async () => {
    const { location, grant } = await tab.proveEmail(teacher.email);
    expect(location).toBe(`sheaf://sign-in?state=${tab.state}&grant=${grant}`);

    const { body } = await tab.exchangeGrant(grant);
    expect(body).toEqual({
      token: expect.any(String),
      user: {
        id: teacher.id,
        displayName: "Zoë Fischer",
        schoolId: teacher.schoolId,
        role: "teacher",
      },
      school: { id: teacher.schoolId, name: "Hillside" },
    });
    expect((await sendRequest(`${server.url}/sessions`, { token: body.token })).status).toBe(200);
  });

  it("accepts an address and a code as people type them", async () => {
    const code = await tab.requestCode(` ${teacher.email.toUpperCase()} `);
    expect((await tab.submitCode(` ${code.slice(0, 3)} ${code.slice(3)}`)).grant).toBeTruthy();
  });

  it.each([
    ["an unknown address", { email: `${randomUUID()}@school.example` }],
    ["an administrator who is no teacher", { isTeacher: false, isAdministrator: true }],
    ["a disabled teacher", { disabledAt: new Date() }],
  ])("returns %s to the app as not recognised", async (_name, change) => {
    await server.db.updateTable("users").set(change).where("id", "=", teacher.id).execute();
    expect((await tab.proveEmail(teacher.email)).location).toBe(
      `sheaf://sign-in?state=${tab.state}&error=account_not_recognised`,
    );
  });

  it("shows the same page for a known and an unknown address", async () => {
    async function getTemplate(email: string) {
      const { status, page, challenge } = await tab.submitEmail(email);
      return { status, page: page.replaceAll(email, "").replace(challenge, "") };
    }
    expect(await getTemplate("stranger@school.example")).toEqual(await getTemplate(teacher.email));
  });

  it("sets no cookie, so the next user is always asked", async () => {
    const responses = [
      await sendRequest(tab.pageUrl),
      await tab.submitEmail(teacher.email),
      await tab.submitCode(await server.mailbox.waitForCode(teacher.email)),
    ];
    expect(responses.flatMap(({ headers }) => headers.getSetCookie())).toEqual([]);
  });

  it.each(["https://other.example/", "sheaf://sign-in.other", "sheaf://sign-in/../x"])(
    "refuses to return to %s",
    async (redirectUri) => {
      const otherTab = openSignIn(server, { redirectUri });
      const responses = [
        await sendRequest(otherTab.pageUrl),
        await otherTab.submitEmail(teacher.email),
        await otherTab.submitCode("123456"),
      ];
      for (const { body } of responses)
        expect(body.toString()).toContain("This sign-in link is not valid");
    },
  );

  it("shows an invalid address again as text", async () => {
    const { status, page } = await tab.submitEmail('"><b>x');
    expect(status).toBe(400);
    expect(page).toContain('value="&quot;&gt;&lt;b&gt;x"');
  });

  it("leaves no secret in the database and no secret or name in the log", async () => {
    const { challenge } = await tab.submitEmail(teacher.email);
    const code = await server.mailbox.waitForCode(teacher.email);
    const codeRows = await server.db.selectFrom("signInCodes").selectAll().execute();
    const { grant } = await tab.submitCode(code);
    const grantRows = await server.db.selectFrom("grants").selectAll().execute();
    const { token } = (await tab.exchangeGrant(grant)).body;
    const tokenRows = await server.db.selectFrom("tokens").selectAll().execute();
    await sendRequest(`${server.url}/unknown/Fischer?token=${token}`);
    await sendRequest(`${server.url}/sessions`, { token });
    await expect.poll(() => logLines.join(""), { timeout: 20_000 }).toContain(teacher.id);

    const secrets = new RegExp(
      [`\\b${code}\\b`, challenge, grant, token, tab.codeVerifier].join("|"),
    );
    expect(JSON.stringify([codeRows, grantRows, tokenRows])).not.toMatch(secrets);
    expect(logLines.join("")).not.toMatch(secrets);
    expect(logLines.join("")).not.toMatch(/Fischer|@school/);
  });
});

describe("a code", () => {
  it("works once, even when submitted in parallel", async () => {
    const code = await tab.requestCode(teacher.email);
    const responses = await runInParallel(4, () => tab.submitCode(code));
    expect(responses.filter(({ grant }) => grant)).toHaveLength(1);
  });

  it("expires", async () => {
    const code = await tab.requestCode(teacher.email);
    await expireRows("signInCodes");
    expect((await tab.submitCode(code)).page).toContain("That code no longer works");
  });

  it("survives a typing mistake", async () => {
    const code = await tab.requestCode(teacher.email);
    expect((await tab.submitCode(getWrongCode(code))).page).toContain("That code is not right");
    expect((await tab.submitCode(code)).grant).toBeTruthy();
  });

  it("stops working after too many guesses", async () => {
    const code = await tab.requestCode(teacher.email);
    await runInParallel(MAX_CODE_ATTEMPTS, () => tab.submitCode(getWrongCode(code)));
    expect((await tab.submitCode(code)).page).toContain("That code no longer works");
  });
});

describe("a grant", () => {
  let grant: string | null;
  beforeEach(async () => {
    ({ grant } = await tab.proveEmail(teacher.email));
  });

  it("needs the PKCE verifier", async () => {
    expect((await tab.exchangeGrant(grant, "x".repeat(43))).body.code).toBe("invalid_grant");
  });

  it("works once, even when exchanged in parallel", async () => {
    const responses = await runInParallel(3, () => tab.exchangeGrant(grant));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  });

  it("expires", async () => {
    await expireRows("grants");
    expect((await tab.exchangeGrant(grant)).body.code).toBe("invalid_grant");
  });

  it("is refused if the teacher was disabled meanwhile", async () => {
    await server.db
      .updateTable("users")
      .set({ disabledAt: new Date() })
      .where("id", "=", teacher.id)
      .execute();
    expect((await tab.exchangeGrant(grant)).body.code).toBe("account_not_recognised");
  });
});

describe("rate limits", () => {
  const { mail, guess } = SIGN_IN_LIMITS;
  const exhaustMailLimit = () =>
    runInParallel(mail.perEmailAndNetwork, () => tab.submitEmail(teacher.email));
  const listCodes = () =>
    server.mailbox.messages.filter(({ to }) => to === teacher.email).map(({ code }) => code!);
  const countMails = () => listCodes().filter((code) => code.length === CODE_LENGTH).length;
  const listRecoveryCodes = () => listCodes().filter((code) => code.length > CODE_LENGTH);

  async function exhaustLimit(limit: RateLimit) {
    await consumeRateLimits(server.db, [limit]);
    await server.db
      .updateTable("rateLimits")
      .set({ hitCount: limit.maxHits })
      .where("keyHash", "=", hashSecret(limit.key))
      .execute();
  }

  it("outlive the process that counted them", async () => {
    await exhaustMailLimit();
    await server.restart();

    expect((await tab.submitEmail(teacher.email)).status).toBe(429);
  });

  it("end with their window", async () => {
    await exhaustMailLimit();
    await expireRows("rateLimits");
    expect((await tab.submitEmail(teacher.email)).status).toBe(200);
  });

  it("cap the mails to one address from many networks", async () => {
    await runInParallel(mail.perEmail + 3, (index) =>
      openSignInFrom(`198.51.100.${index}`).submitEmail(teacher.email),
    );
    expect(countMails()).toBe(mail.perEmail);
  });

  it("cap the mails from one network to many addresses", async () => {
    const { network } = getSignInLimits("mail", "other@school.example", "203.0.113.7");
    await exhaustLimit(network);
    expect((await openSignInFrom("203.0.113.7").submitEmail(teacher.email)).status).toBe(429);
  });

  it("treat an IPv6 /64 as one network", async () => {
    await runInParallel(mail.perEmail, (index) =>
      openSignInFrom(`2001:db8::${index}`).submitEmail(teacher.email),
    );
    expect(countMails()).toBe(mail.perEmailAndNetwork);
  });

  it("cap the guesses across new codes", async () => {
    for (
      let guessCount = 0;
      guessCount < guess.perEmailAndNetwork;
      guessCount += MAX_CODE_ATTEMPTS
    ) {
      const code = await tab.requestCode(teacher.email);
      await runInParallel(MAX_CODE_ATTEMPTS, () => tab.submitCode(getWrongCode(code)));
    }
    expect((await tab.proveEmail(teacher.email)).status).toBe(429);
  });

  it("do not let one other network lock a teacher out", async () => {
    await runInParallel(2 * mail.perEmail, () =>
      openSignInFrom("203.0.113.9").submitEmail(teacher.email),
    );
    expect((await tab.proveEmail(teacher.email)).grant).toBeTruthy();
  });

  it("let a staff room behind one address sign in while one of them is limited", async () => {
    await exhaustMailLimit();
    const responses = await runInParallel(60, async () => {
      const colleague = await server.createUser({ schoolId: teacher.schoolId });
      return openSignIn(server).proveEmail(colleague.email);
    });
    expect(responses.filter(({ grant }) => grant)).toHaveLength(60);
  });

  describe("give way to a recovery code, which", () => {
    const sendCode = (audience: "app" | "office" = "app", ports = server.ports) =>
      sendRecoveryCode(ports, { email: teacher.email, audience });

    async function waitForRecoveryCode(): Promise<string> {
      await expect.poll(listRecoveryCodes, { timeout: 20_000 }).toHaveLength(1);
      return listRecoveryCodes()[0];
    }

    /** Puts `tab` on the recovery page of `email`. */
    async function openRecoveryPage(email = teacher.email) {
      await exhaustLimit(getSignInLimits("mail", email, "127.0.0.1").emailAndNetwork);
      return tab.submitEmail(email);
    }

    it.each([
      ["mail", "emailAndNetwork", "192.0.2.1"],
      ["mail", "email", "192.0.2.2"],
      ["mail", "network", "192.0.2.3"],
      ["guess", "emailAndNetwork", "192.0.2.4"],
      ["guess", "email", "192.0.2.5"],
      ["guess", "network", "192.0.2.6"],
    ] as const)("signs a teacher in past the %s limit per %s", async (action, scope, ip) => {
      await exhaustLimit(getSignInLimits(action, teacher.email, ip)[scope]);
      tab = openSignInFrom(ip);
      const submitStep = action === "mail" ? tab.submitEmail : tab.proveEmail;

      expect((await submitStep(teacher.email)).page).toContain("16-digit code");
      expect((await tab.submitCode(await waitForRecoveryCode())).grant).toBeTruthy();
    });

    it("survives another browser's wrong guesses", async () => {
      await openRecoveryPage();
      const code = await waitForRecoveryCode();
      const otherTab = openSignIn(server);
      await otherTab.submitEmail(teacher.email);
      await runInParallel(2 * MAX_CODE_ATTEMPTS, () => otherTab.submitCode("0".repeat(16)));
      expect((await tab.submitCode(code)).grant).toBeTruthy();
    });

    it("must be correct", async () => {
      await sendCode();
      await openRecoveryPage();
      expect((await tab.submitCode("0".repeat(16))).page).toContain("That code is not right");
    });

    it("works once", async () => {
      await openRecoveryPage();
      const code = await waitForRecoveryCode();
      const responses = await runInParallel(3, () => tab.submitCode(code));
      expect(responses.filter(({ grant }) => grant)).toHaveLength(1);
    });

    it("expires", async () => {
      await openRecoveryPage();
      const code = await waitForRecoveryCode();
      await expireRows("signInCodes");
      expect((await tab.submitCode(code)).status).toBe(400);
    });

    it("does not work for a colleague's address", async () => {
      await sendCode();
      await openRecoveryPage((await server.createUser({ schoolId: teacher.schoolId })).email);
      expect((await tab.submitCode(await waitForRecoveryCode())).status).toBe(400);
    });

    it("is mailed once while it is valid", async () => {
      await runInParallel(5, () => sendCode());
      expect(listRecoveryCodes()).toHaveLength(1);
    });

    it("is replaced once it has expired", async () => {
      await sendCode();
      await expireRows("signInCodes");
      await sendCode();
      expect(listRecoveryCodes()).toHaveLength(2);
    });

    it("is mailed again after a failed delivery", async () => {
      const mailer = { send: () => Promise.reject(new Error("SMTP failed")) };
      await expect(sendCode("app", { ...server.ports, mailer })).rejects.toThrow("SMTP failed");
      await sendCode();
      expect(listRecoveryCodes()).toHaveLength(1);
    });

    it("is not mailed to an address without an account for the audience", async () => {
      await sendCode("office");
      expect(listRecoveryCodes()).toEqual([]);
    });
  });
});

describe("a token", () => {
  const getStatus = async (token: string) =>
    (await sendRequest(`${server.url}/sessions`, { token })).status;

  it("is revoked by sign-out, on that phone only", async () => {
    const [token, otherToken] = await runInParallel(2, () => server.createToken(teacher.id));
    await sendRequest(`${server.url}/auth/session`, { method: "DELETE", token });
    expect([await getStatus(token), await getStatus(otherToken)]).toEqual([401, 200]);
  });

  it("is deleted by the cleanup only once it has expired", async () => {
    await server.createToken(teacher.id);
    await expireRows("tokens");
    const token = await server.createToken(teacher.id);
    await deleteExpiredRows(server.db);

    expect(await server.db.selectFrom("tokens").select("userId").execute()).toHaveLength(1);
    expect(await getStatus(token)).toBe(200);
  });
});

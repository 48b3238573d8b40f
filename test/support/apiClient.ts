import { createHash, randomUUID } from "node:crypto";
import { readdir } from "node:fs/promises";

import sharp from "sharp";

import type { Factories, SessionOptions } from "@/dev/services/factories";
import { PROBE_FILE_SUFFIX } from "@/server/storage/diskStorage";

export function computeSha256(bytes: Uint8Array): string {
  return createHash("sha256").update(bytes).digest("hex");
}

/** A small noise image, different on every call. */
export function createJpeg(width = 60, height = 84): Promise<Buffer> {
  const noise = { type: "gaussian", mean: 128, sigma: 40 } as const;
  return sharp({ create: { width, height, channels: 3, background: "white", noise } })
    .jpeg()
    .toBuffer();
}

/** A valid upload of page 1. `fields` overrides its parts; `undefined` omits one. */
export function buildUploadForm(jpeg: Uint8Array, fields: Record<string, unknown> = {}): FormData {
  const defaults = {
    pageNo: 1,
    sha256: computeSha256(jpeg),
    paperCodeRead: "",
    flags: [],
    captureId: randomUUID(),
  };
  const form = new FormData();
  for (const [name, value] of Object.entries({ ...defaults, ...fields })) {
    if (value !== undefined)
      form.append(name, typeof value === "string" ? value : JSON.stringify(value));
  }
  form.append("file", new Blob([jpeg], { type: "image/jpeg" }), "page.jpg");
  return form;
}

/** `body` in the result is parsed JSON, or else the raw bytes. */
export async function sendRequest(
  url: string,
  { token, json, ...init }: RequestInit & { token?: string; json?: unknown } = {},
) {
  const headers = new Headers(init.headers);
  if (token) headers.set("authorization", `Bearer ${token}`);
  if (json !== undefined) headers.set("content-type", "application/json");

  const response = await fetch(url, {
    body: JSON.stringify(json),
    redirect: "manual",
    ...init,
    headers,
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  const isJson = bytes.length > 0 && response.headers.get("content-type")?.includes("json");
  return {
    status: response.status,
    headers: response.headers,
    body: isJson ? JSON.parse(bytes.toString()) : bytes,
  };
}

/** Creates a school, a teacher and a session, and returns API calls made as that teacher. */
export async function createTeacherClient(
  server: Factories & { url: string },
  options: Partial<SessionOptions> = {},
) {
  const { id: schoolId } = await server.createSchool();
  const teacher = await server.createUser({ schoolId });
  const session = await server.createSession({ schoolId, teacherIds: [teacher.id], ...options });
  const token = await server.createToken(teacher.id);
  const studentId = session.students[0].id;
  const sessionPath = `/sessions/${session.id}`;
  const pagesPath = `${sessionPath}/students/${studentId}/pages`;

  const request = (path: string, init: Parameters<typeof sendRequest>[1] = {}) =>
    sendRequest(server.url + path, { token, ...init });

  return {
    teacher,
    session,
    token,
    studentId,
    sessionPath,
    pagesPath,
    request,
    uploadPage: async (fields: Record<string, unknown> = {}, jpeg?: Uint8Array) =>
      request(pagesPath, {
        method: "POST",
        body: buildUploadForm(jpeg ?? (await createJpeg()), fields),
      }),
    putMark: (captureId: string, mark: string) =>
      request(`${sessionPath}/pages/${captureId}/marks/${mark}`, { method: "PUT" }),
    putAbsence: (markId: string, update = {}) =>
      request(`${sessionPath}/students/${studentId}/absences/${markId}`, {
        method: "PUT",
        json: { knownCaptureIds: [], isWithdrawn: false, ...update },
      }),
    getStudent: async () => (await request(sessionPath)).body.students[0],
  };
}

export type TeacherClient = Awaited<ReturnType<typeof createTeacherClient>>;

/** Counts staged files too, but not the health probe that any slow request starts. */
export async function countFiles(directory: string): Promise<number> {
  const entries = await readdir(directory, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile() && !entry.name.endsWith(PROBE_FILE_SUFFIX))
    .length;
}

import { type AxiosRequestConfig, type AxiosResponse, create as createAxios } from "axios";
import type { ZodType } from "zod";

import { credentialsSchema } from "@/contract/auth";
import {
  acknowledgementSchema,
  PAGE_FILE_PART,
  pageHistorySchema,
  type PageUpload,
  receiptSchema,
} from "@/contract/pages";
import { refusalSchema } from "@/contract/refusals";
import { remoteSessionSchema, sessionListSchema } from "@/contract/sessions";
import {
  ApiError,
  type CaptureKey,
  createRefusalError,
  type RequestContext,
  type SheafApi,
  type StudentKey,
} from "@/offline/api";

/** React Native streams a `{ uri }` part from disk. Android requires its `type`. */
export type FilePart = Blob | { uri: string; name: string; type: string };

/** Keeps the URL below the 8 kB that proxies allow. Further sessions are downloaded in full. */
const MAX_KNOWN_REVISIONS = 200;

const DEFAULT_TIMEOUTS = {
  /** A request with a small body and a small response. */
  requestMs: 60_000,
  /** A session list or an image. Allows two 400 kB pages to share 12 kbit/s. */
  transferMs: 10 * 60_000,
  /** A transfer that makes no progress. Allows a full socket buffer to drain on a slow link. */
  stallMs: 90_000,
};

export interface HttpApiOptions {
  baseUrl: string;
  /** `path` is relative to the durable file store. */
  createFilePart(path: string): FilePart | Promise<FilePart>;
  timeouts?: typeof DEFAULT_TIMEOUTS;
  /** Defaults to XMLHttpRequest where it exists. Expo's `fetch` cannot send a `{ uri }` part. */
  adapter?: AxiosRequestConfig["adapter"];
}

export function createHttpApi(options: HttpApiOptions): SheafApi {
  const { baseUrl, createFilePart, adapter, timeouts = DEFAULT_TIMEOUTS } = options;
  const http = createAxios({ baseURL: baseUrl, adapter, validateStatus: null });

  async function sendRequest(context: RequestContext | null, config: AxiosRequestConfig) {
    try {
      return await http.request<unknown>({
        timeout: timeouts.requestMs,
        signal: context?.signal,
        ...config,
        headers: { ...config.headers, Authorization: context && `Bearer ${context.token}` },
      });
    } catch (error) {
      // The axios error is not kept as the cause, because its config holds the token.
      throw new ApiError("network", error instanceof Error ? error.message : String(error));
    }
  }

  /** Allows a long transfer as long as it makes progress. */
  async function sendTransfer(
    context: RequestContext,
    config: AxiosRequestConfig,
    onProgress?: (fraction: number) => void,
  ) {
    const controller = new AbortController();
    const abortTransfer = () => controller.abort();
    let stallTimer = setTimeout(abortTransfer, timeouts.stallMs);
    let isFinished = false;
    function restartStallTimer() {
      clearTimeout(stallTimer);
      if (!isFinished) stallTimer = setTimeout(abortTransfer, timeouts.stallMs);
    }

    if (context.signal?.aborted) abortTransfer();
    context.signal?.addEventListener("abort", abortTransfer);
    try {
      return await sendRequest(context, {
        ...config,
        timeout: timeouts.transferMs,
        signal: controller.signal,
        onDownloadProgress: restartStallTimer,
        onUploadProgress({ progress }) {
          restartStallTimer();
          if (progress !== undefined) onProgress?.(progress);
        },
      });
    } finally {
      isFinished = true;
      clearTimeout(stallTimer);
      context.signal?.removeEventListener("abort", abortTransfer);
    }
  }

  async function putAcknowledged(context: RequestContext, url: string, id: string, data: object) {
    const response = await sendRequest(context, { method: "PUT", url, data });
    if (parseBody(response, acknowledgementSchema).id !== id) throw createResponseError(response);
  }

  return {
    async exchangeGrant(data) {
      const response = await sendRequest(null, { method: "POST", url: "/auth/session", data });
      return parseBody(response, credentialsSchema);
    },

    async revokeToken(context) {
      const response = await sendRequest(context, { method: "DELETE", url: "/auth/session" });
      if (response.status !== 204) throw createResponseError(response);
    },

    async listSessions(context, knownRevisions) {
      const known = knownRevisions.slice(0, MAX_KNOWN_REVISIONS).join(",") || undefined;
      const response = await sendTransfer(context, { url: "/sessions", params: { known } });
      return parseBody(response, sessionListSchema);
    },

    async getSession(context, sessionId, knownRevision) {
      const headers = knownRevision === null ? {} : { "If-None-Match": `"${knownRevision}"` };
      const response = await sendTransfer(context, { url: getSessionPath(sessionId), headers });
      if (response.status === 304 && knownRevision !== null) return null;
      return parseBody(response, remoteSessionSchema);
    },

    async uploadPage(context, request) {
      const data = buildUploadForm(request.fields, await createFilePart(request.filePath));
      const config = { method: "POST", url: `${getStudentPath(request)}/pages`, data };
      return parseBody(await sendTransfer(context, config, request.onProgress), receiptSchema);
    },

    async getPageHistory(context, key) {
      const response = await sendRequest(context, { url: `${getStudentPath(key)}/pages` });
      return parseBody(response, pageHistorySchema);
    },

    async downloadImage(context, key, size) {
      const url = `${getCapturePath(key)}/image`;
      const config = { url, params: { size }, responseType: "arraybuffer" as const };
      return parseImage(await sendTransfer(context, config));
    },

    putPageMark: (context, key, mark) =>
      putAcknowledged(context, `${getCapturePath(key)}/marks/${mark}`, key.captureId, {}),

    putAbsence: (context, key, markId, update) =>
      putAcknowledged(context, `${getStudentPath(key)}/absences/${markId}`, markId, update),
  };
}

function getSessionPath(sessionId: string): string {
  return `/sessions/${encodeURIComponent(sessionId)}`;
}

function getStudentPath({ sessionId, studentId }: StudentKey): string {
  return `${getSessionPath(sessionId)}/students/${encodeURIComponent(studentId)}`;
}

function getCapturePath({ sessionId, captureId }: CaptureKey): string {
  return `${getSessionPath(sessionId)}/pages/${encodeURIComponent(captureId)}`;
}

function buildUploadForm(fields: PageUpload, file: FilePart): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    form.append(name, Array.isArray(value) ? JSON.stringify(value) : String(value ?? ""));
  }
  form.append(PAGE_FILE_PART, file as Blob);
  return form;
}

function parseBody<Body>(response: AxiosResponse<unknown>, schema: ZodType<Body>): Body {
  const result = response.status < 300 ? schema.safeParse(response.data) : null;
  if (!result?.success) throw createResponseError(response);
  return result.data;
}

function parseImage(response: AxiosResponse<unknown>): Uint8Array {
  const bytes = new Uint8Array(response.data as ArrayBuffer);
  if (response.status === 200 && response.headers["content-type"] === "image/jpeg") return bytes;

  let data: unknown;
  try {
    data = JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    data = null;
  }
  throw createResponseError({ status: response.status, data });
}

/** Only a coded refusal came from the server. Anything else is a wifi portal or a proxy. */
function createResponseError({ status, data }: { status: number; data: unknown }): ApiError {
  const refusal = refusalSchema.safeParse(data);
  return status >= 400 && refusal.success
    ? createRefusalError(status, refusal.data)
    : new ApiError("network", `Unexpected response with status ${status}`);
}

import type { Credentials, GrantExchange } from "@/contract/auth";
import type {
  AbsenceUpdate,
  ImageSize,
  PageHistory,
  PageMark,
  PageUpload,
  Receipt,
} from "@/contract/pages";
import type { Refusal } from "@/contract/refusals";
import type { RemoteSession, SessionList } from "@/contract/sessions";

export interface RequestContext {
  token: string;
  signal?: AbortSignal;
}

export interface StudentKey {
  sessionId: string;
  studentId: string;
}

export interface CaptureKey {
  sessionId: string;
  captureId: string;
}

export interface UploadRequest extends StudentKey {
  /** Path of the JPEG in the durable file store. */
  filePath: string;
  fields: PageUpload;
  onProgress?: (fraction: number) => void;
}

/** The platform's API. Every method rejects with an `ApiError`. */
export interface SheafApi {
  exchangeGrant(exchange: GrantExchange): Promise<Credentials>;
  revokeToken(context: RequestContext): Promise<void>;
  /** Leaves the sessions whose revision is in `knownRevisions` out of `sessions`. */
  listSessions(context: RequestContext, knownRevisions: string[]): Promise<SessionList>;
  /** Resolves to null if the session is still at `knownRevision`. */
  getSession(
    context: RequestContext,
    sessionId: string,
    knownRevision: string | null,
  ): Promise<RemoteSession | null>;
  uploadPage(context: RequestContext, request: UploadRequest): Promise<Receipt>;
  getPageHistory(context: RequestContext, key: StudentKey): Promise<PageHistory>;
  downloadImage(context: RequestContext, key: CaptureKey, size: ImageSize): Promise<Uint8Array>;
  putPageMark(context: RequestContext, key: CaptureKey, mark: PageMark): Promise<void>;
  putAbsence(
    context: RequestContext,
    key: StudentKey,
    markId: string,
    update: AbsenceUpdate,
  ): Promise<void>;
}

/**
 * - `network`: no response, a timeout, or a response that did not come from the server.
 * - `transient`: 408, 429 or 5xx.
 * - `unauthenticated`: 401.
 * - `refused`: any other coded 4xx.
 */
export type ApiErrorKind = "network" | "transient" | "unauthenticated" | "refused";

export class ApiError extends Error {
  override readonly name = "ApiError";

  constructor(
    readonly kind: ApiErrorKind,
    message: string,
    readonly code: string | null = null,
  ) {
    super(message);
  }
}

export function createRefusalError(status: number, { code, message }: Refusal): ApiError {
  if (status === 401) return new ApiError("unauthenticated", message, code);
  const isTransient = status === 408 || status === 429 || status >= 500;
  return new ApiError(isTransient ? "transient" : "refused", message, code);
}

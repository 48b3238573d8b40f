import type { Receipt } from "@/contract/pages";
import type { AccountContext } from "@/offline/accountContext";
import { ApiError } from "@/offline/api";
import { DamagedImageError } from "@/offline/pages/damagedImage";
import type { JobRow } from "@/offline/storage/rows";

/** Resolves once the server has confirmed the job: to the `remoteKey` of a page, else to null. */
export async function sendJob(
  context: AccountContext,
  job: JobRow,
  onProgress: (fraction: number) => void,
): Promise<string | null> {
  const { api } = context.ports;
  const { sessionId, studentId } = job;

  if (job.kind === "absence") {
    const { id: markId, ...update } = job.absence;
    await context.sendRequest((request) =>
      api.putAbsence(request, { sessionId, studentId }, markId, update),
    );
    return null;
  }

  const { kind, captureId } = job;
  if (kind === "page") return uploadCapture(context, captureId, onProgress);
  await context.sendRequest((request) => api.putPageMark(request, { sessionId, captureId }, kind));
  return null;
}

async function uploadCapture(
  context: AccountContext,
  captureId: string,
  onProgress: (fraction: number) => void,
): Promise<string> {
  const { api, crypto, files } = context.ports;
  const capture = context.model.captures.get(captureId);
  const filePath = capture?.localUri;
  if (filePath) await context.restoreFileIfDamaged(filePath);
  // Android would report a missing file as a network error.
  if (!filePath || !(await files.hasFile(filePath))) {
    throw new DamagedImageError(`The file of capture ${captureId} does not exist`);
  }

  const { sessionId, studentId } = capture;
  const fields = {
    captureId,
    pageNo: capture.pageNo,
    sha256: capture.sha256,
    paperCodeRead: capture.paperCodeRead,
    bookletId: capture.bookletId,
    flags: capture.flags,
    supersedes: capture.supersedes,
    capturedAt: new Date(capture.capturedAt).toISOString(),
  };
  const upload = { sessionId, studentId, filePath, fields, onProgress };
  let receipt: Receipt;
  try {
    receipt = await context.sendRequest((request) => api.uploadPage(request, upload));
  } catch (error) {
    // The server cannot tell a file that is damaged on the phone from one damaged in transit.
    const isFileDamaged =
      error instanceof ApiError &&
      (error.code === "not_jpeg" || error.code === "hash_mismatch") &&
      (await crypto.computeSha256(await files.readFile(filePath))) !== capture.sha256;
    if (isFileDamaged) throw new DamagedImageError(`The file of capture ${captureId} has changed`);
    throw error;
  }
  if (receipt.captureId !== captureId || receipt.sha256 !== capture.sha256) {
    throw new ApiError("network", `The receipt does not match capture ${captureId}`);
  }
  return receipt.remoteKey;
}

import { type PageUpload, pageUploadSchema } from "@/contract/pages";
import { RefusalError } from "@/server/http/errors";

/** The parts whose text is JSON: a number and two arrays. */
const JSON_PART_NAMES = ["pageNo", "flags", "supersedes"];

function decodePart(name: string, value: unknown): unknown {
  // The multipart parser has already decoded a part of type application/json.
  if (typeof value !== "string" || !JSON_PART_NAMES.includes(name)) return value;
  try {
    return JSON.parse(value);
  } catch {
    throw new RefusalError("invalid_request", `Part "${name}" is not valid JSON`);
  }
}

/** Decodes and validates the text parts of an upload. An empty part counts as absent. */
export function parseUploadFields(parts: ReadonlyMap<string, unknown>): PageUpload {
  const entries = [...parts]
    .filter(([, value]) => value !== "")
    .map(([name, value]) => [name, decodePart(name, value)]);
  const result = pageUploadSchema.safeParse({
    paperCodeRead: null,
    flags: [],
    ...Object.fromEntries(entries),
  });
  if (!result.success) {
    const [{ path, message }] = result.error.issues;
    throw new RefusalError("invalid_request", `Part "${String(path[0])}": ${message}`);
  }

  const { captureId, supersedes } = result.data;
  if (supersedes?.some((id) => id.toLowerCase() === captureId?.toLowerCase())) {
    throw new RefusalError("invalid_request", 'Part "supersedes" contains "captureId" itself');
  }
  return result.data;
}

import { type PageUpload, pageUploadSchema } from "@/contract/pages";
import { groupBy } from "@/server/collections";
import { RefusalError } from "@/server/http/errors";

export interface TextPart {
  fieldname: string;
  /** A string, unless the part had type application/json, which the multipart parser decodes. */
  value: unknown;
}

const ARRAY_FIELD_NAMES = ["flags", "supersedes"];
/** `FormData.append` turns null into "null". */
const ABSENT_VALUES: unknown[] = ["", "null", null];

/** Form encoders name the items of an array `flags[]` or `flags[0]`. */
function getFieldName(partName: string): string {
  return partName.replace(/\[\d*\]$/, "");
}

/** The image may have any part name but a field's, and needs no file name. */
export function isFilePart(partName = "", contentType = "", fileName?: string): boolean {
  if (Object.hasOwn(pageUploadSchema.shape, getFieldName(partName))) return false;
  return fileName !== undefined || /^(image\/|application\/octet-stream)/.test(contentType);
}

/** Decodes a JSON array or a comma-separated list. */
function decodeItems({ fieldname, value }: TextPart): unknown {
  if (typeof value !== "string") return value;
  if (!value.startsWith("[")) return value.split(",").map((item) => item.trim());
  try {
    return JSON.parse(value);
  } catch {
    throw new RefusalError("invalid_request", `Part "${fieldname}" is not valid JSON`);
  }
}

function decodeField(name: string, parts: readonly TextPart[]): unknown {
  if (ARRAY_FIELD_NAMES.includes(name)) return parts.flatMap(decodeItems);
  if (parts.length > 1) throw new RefusalError("invalid_request", `Part "${name}" is repeated`);

  const [{ value }] = parts;
  return name === "pageNo" && typeof value === "string" ? Number(value) : value;
}

/** Decodes and validates the text parts of an upload. Unknown parts are ignored. */
export function parseUploadFields(parts: readonly TextPart[]): PageUpload {
  const partsByField = groupBy(
    parts.filter(({ fieldname, value }) => fieldname && !ABSENT_VALUES.includes(value)),
    ({ fieldname }) => getFieldName(fieldname),
  );
  const entries = [...partsByField].map(([name, group]) => [name, decodeField(name, group)]);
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

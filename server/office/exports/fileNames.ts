import { cleanText } from "@/server/office/fields";
import type { Script } from "@/server/office/scripts/script";
import { formatRosterNo } from "@/server/office/wording";

/** "number" keeps every name out of an export, for anonymous marking. */
export type FileNaming = "name" | "number";

/** File systems allow 255 bytes for a whole name. At most one part of a name is free text. */
const MAX_PART_BYTES = 180;
const RESERVED_CHARACTER_PATTERN = /[<>:"/\\|?*%]/g;

function sanitisePart(part: string): string {
  const text = cleanText(part.replace(RESERVED_CHARACTER_PATTERN, " ")).replace(/^[\s.~-]+/, "");
  const { read } = new TextEncoder().encodeInto(text, new Uint8Array(MAX_PART_BYTES));
  return text.slice(0, read);
}

/** Joins `parts` into a file name that is valid on Windows, macOS and Linux, and has no path. */
export function formatFileName(parts: readonly string[], extension: string): string {
  return `${parts.map(sanitisePart).filter(Boolean).join(" ")}.${extension}`;
}

/** Returns a distinct name for each script: "Chloe Nguyen (03).pdf" or "03.pdf". */
export function listScriptFileNames(scripts: readonly Script[], naming: FileNaming): string[] {
  const digitCount = Math.max(2, ...scripts.map(({ student }) => String(student.rosterNo).length));
  let removedCount = 0;
  return scripts.map(({ student }) => {
    const number = formatRosterNo(student.rosterNo, digitCount);
    const parts = naming === "name" ? [student.displayName, `(${number})`] : [number];
    // Roster numbers are distinct only among the students who are still in the class.
    if (student.archivedAt) parts.push(`removed student ${++removedCount}`);
    return formatFileName(parts, "pdf");
  });
}

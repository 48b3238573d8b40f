import type { PageReading, Photo } from "@/vision/types";

import { computeInkMap, countDifferentBlocks, type InkMap, rotateInkMapHalfTurn } from "./inkMap";

const MAX_SAME_BLOCK_COUNT = 2;
/** Fewer differing blocks than this may come from a fingertip, a pen or a hard shadow. */
const MIN_DISTINCT_BLOCK_COUNT = 13;

/** What identifies a physical sheet from one still to the next. */
export interface SheetSignature {
  pageNo: number | null;
  paperCode: string | null;
  bookletId: string | null;
  /** Null if no page edges were found. */
  inkMap: InkMap | null;
}

export interface SheetRecord extends SheetSignature {
  studentId: string;
}

export async function readSheetSignature(
  photo: Photo,
  reading: PageReading,
): Promise<SheetSignature> {
  return {
    pageNo: (reading.marker ?? reading.footer)?.pageNo ?? null,
    paperCode: reading.marker?.paperCode ?? null,
    bookletId: reading.marker?.bookletId ?? null,
    inkMap: reading.corners && computeInkMap(await photo.readOverview(reading.geometry)),
  };
}

export function compareSheets(
  a: SheetSignature,
  b: SheetSignature,
): "same" | "unsure" | "different" {
  if (!haveCompatibleNumbers(a, b)) return "different";
  if (a.bookletId !== null && b.bookletId !== null) return "same";

  const hasSamePageNo = a.pageNo === b.pageNo;
  if (!a.inkMap || !b.inkMap) return hasSamePageNo ? "unsure" : "different";

  let blockCount = countDifferentBlocks(a.inkMap, b.inkMap, MIN_DISTINCT_BLOCK_COUNT);
  // Only a marker or a footer tells which way up a page is.
  if (blockCount > 0 && (a.pageNo === null || b.pageNo === null)) {
    blockCount = countDifferentBlocks(a.inkMap, rotateInkMapHalfTurn(b.inkMap), blockCount);
  }
  if (blockCount <= MAX_SAME_BLOCK_COUNT) return "same";
  return blockCount < MIN_DISTINCT_BLOCK_COUNT && hasSamePageNo ? "unsure" : "different";
}

function haveCompatibleNumbers(a: SheetSignature, b: SheetSignature): boolean {
  return (["pageNo", "paperCode", "bookletId"] as const).every(
    (field) => a[field] === null || b[field] === null || a[field] === b[field],
  );
}

/** The sheets of the booklet in hand, so that hands-free shoots each of them once. */
export class SheetHistory {
  private filedRecords: SheetRecord[] = [];
  /** The sheet of the latest shot, until it is known to have left the view. */
  private recordInView: SheetRecord | null = null;

  recordShot(signature: SheetSignature, studentId: string): SheetRecord {
    this.recordInView = { ...signature, studentId };
    return this.recordInView;
  }

  /** Filing a sheet under another student drops the records of the previous booklet. */
  markFiled(record: SheetRecord, studentId: string): void {
    record.studentId = studentId;
    this.retainFiled((other) => other.studentId === studentId && other.pageNo !== record.pageNo);
    // Without a number, a nearly blank sheet would match every other blank page.
    if (record.pageNo !== null) this.filedRecords.push(record);
  }

  /** A sheet that is dropped here can be shot again, once it has left the view. */
  retainFiled(isStillFiled: (record: SheetRecord) => boolean): void {
    this.filedRecords = this.filedRecords.filter(isStillFiled);
  }

  reassignSheets(sourceStudentId: string, targetStudentId: string): void {
    for (const record of this.filedRecords) {
      if (record.studentId === sourceStudentId) record.studentId = targetStudentId;
    }
  }

  /** Re-arms the trigger: the view was empty, or the sheet in it needs another shot. */
  clearView(): void {
    this.recordInView = null;
  }

  /** Re-arms the trigger for a sheet that was discarded, undone or set aside. */
  clearUnfiledView(): void {
    if (this.recordInView && !this.filedRecords.includes(this.recordInView)) this.clearView();
  }

  /** Whether `signature` has the number of the sheet that was last shot and has not left. */
  mayBeSheetInView(signature: SheetSignature): boolean {
    return (
      this.recordInView?.pageNo === signature.pageNo &&
      haveCompatibleNumbers(this.recordInView, signature)
    );
  }

  /** Whether the sheet has not left the view since its shot, or is filed under `studentId`. */
  isRepeat(signature: SheetSignature, studentId: string): boolean {
    const { recordInView } = this;
    if (recordInView) {
      const similarity = compareSheets(recordInView, signature);
      if (similarity === "same") return true;
      // A doubtful page 1 may open the next student's booklet, so it is shot and questioned.
      if (similarity === "unsure")
        return recordInView.studentId === studentId || signature.pageNo !== 1;
    }
    return this.filedRecords.some(
      (record) => record.studentId === studentId && compareSheets(record, signature) === "same",
    );
  }

  resemblesOtherStudentsSheet(signature: SheetSignature, studentId: string): boolean {
    return this.filedRecords.some((record) => {
      if (record.studentId === studentId) return false;
      const similarity = compareSheets(record, signature);
      return record === this.recordInView ? similarity !== "different" : similarity === "same";
    });
  }
}

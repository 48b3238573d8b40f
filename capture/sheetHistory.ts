import type { GrayImage, PageReading, Photo, Quad } from "@/vision/types";

import { computeInkMap, countDifferentBlocks, type InkMap } from "./inkMap";
import { alignCorners, toOutline } from "./outline";

/** Fewer differing blocks than this may come from a fingertip, a pen or a hard shadow. */
const MIN_DISTINCT_BLOCK_COUNT = 8;

/** What identifies a physical sheet from one still to the next. */
export interface SheetSighting {
  pageNo: number | null;
  paperCode: string | null;
  bookletId: string | null;
  frame: GrayImage;
  /** Null if no page edges were found. */
  outline: Quad | null;
}

export interface SheetRecord extends Omit<SheetSighting, "frame"> {
  inkMap: InkMap | null;
  studentId: string;
}

export function toSheetSighting(
  photo: Photo,
  reading: PageReading,
  frame: GrayImage,
): SheetSighting {
  return {
    pageNo: (reading.marker ?? reading.footer)?.pageNo ?? null,
    paperCode: reading.marker?.paperCode ?? null,
    bookletId: reading.marker?.bookletId ?? null,
    frame,
    outline: reading.corners && toOutline(reading.corners, photo),
  };
}

/** The sheets of the booklet in hand, so that hands-free shoots each of them once. */
export class SheetHistory {
  private filedRecords: SheetRecord[] = [];
  /** The sheet of the latest shot, until it is known to have left the view. */
  private recordInView: SheetRecord | null = null;

  recordShot({ frame, ...sighting }: SheetSighting, studentId: string): SheetRecord {
    const inkMap = sighting.outline && computeInkMap(frame, sighting.outline);
    this.recordInView = { ...sighting, inkMap, studentId };
    return this.recordInView;
  }

  /** Filing a sheet under another student drops the records of the previous booklet. */
  markFiled(record: SheetRecord, studentId: string): void {
    record.studentId = studentId;
    this.filedRecords = [
      ...this.filedRecords.filter(
        (other) => other.studentId === studentId && other.pageNo !== record.pageNo,
      ),
      record,
    ];
  }

  /** After an undo, the sheet can be shot again once it has left the view. */
  markUnfiled(record: SheetRecord): void {
    this.filedRecords = this.filedRecords.filter((other) => other !== record);
  }

  reassignSheets(sourceStudentId: string, targetStudentId: string): void {
    for (const record of this.filedRecords) {
      if (record.studentId === sourceStudentId) record.studentId = targetStudentId;
    }
  }

  /** Re-arms the trigger: the view was empty, or the teacher asked for a retake. */
  clearView(): void {
    this.recordInView = null;
  }

  /** Whether `sighting` has the number of the sheet that was last shot and has not left. */
  mayBeSheetInView(sighting: SheetSighting): boolean {
    return (
      this.recordInView?.pageNo === sighting.pageNo &&
      hasCompatibleNumber(this.recordInView, sighting)
    );
  }

  /** Whether `sighting` has not left the view since its shot, or is filed under `studentId`. */
  isRepeat(sighting: SheetSighting, studentId: string): boolean {
    const { recordInView } = this;
    if (recordInView) {
      const similarity = compareSheets(recordInView, sighting);
      if (similarity === "same") return true;
      // After a change of student, a doubtful sheet is shot and questioned instead of skipped.
      if (similarity === "unsure") return recordInView.studentId === studentId;
    }
    return this.filedRecords.some(
      (record) => record.studentId === studentId && compareSheets(record, sighting) === "same",
    );
  }

  resemblesOtherStudentsSheet(sighting: SheetSighting, studentId: string): boolean {
    return this.filedRecords.some((record) => {
      if (record.studentId === studentId) return false;
      const similarity = compareSheets(record, sighting);
      return record === this.recordInView ? similarity !== "different" : similarity === "same";
    });
  }
}

function hasCompatibleNumber(record: SheetRecord, sighting: SheetSighting): boolean {
  return (["pageNo", "paperCode", "bookletId"] as const).every(
    (field) =>
      record[field] === null || sighting[field] === null || record[field] === sighting[field],
  );
}

function compareSheets(
  record: SheetRecord,
  sighting: SheetSighting,
): "same" | "unsure" | "different" {
  if (!hasCompatibleNumber(record, sighting)) return "different";
  if (record.bookletId !== null && sighting.bookletId !== null) return "same";

  const hasSameNumber = record.pageNo === sighting.pageNo;
  if (!record.inkMap || !record.outline || !sighting.outline) {
    return hasSameNumber ? "unsure" : "different";
  }

  // Only a marker fixes which corner comes first. Without one, assume the sheet has not turned.
  const isOriented = record.paperCode !== null && sighting.paperCode !== null;
  const outline = isOriented ? sighting.outline : alignCorners(sighting.outline, record.outline);
  const inkMap = computeInkMap(sighting.frame, outline);
  const blockCount = countDifferentBlocks(record.inkMap, inkMap, MIN_DISTINCT_BLOCK_COUNT);
  if (blockCount === 0) return "same";
  return blockCount < MIN_DISTINCT_BLOCK_COUNT && hasSameNumber ? "unsure" : "different";
}

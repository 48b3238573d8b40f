import { haveCompatibleNumbers, isSameSheet, type SheetSignature } from "./sheetSignature";

export interface SheetRecord extends SheetSignature {
  studentId: string;
  isDiscarded: boolean;
}

/** How a sheet relates to those that were already shot. */
export type SheetMatch =
  | "new"
  /** The sheet of the current student's latest shot, which has not left the view. */
  | "latest"
  /** Filed earlier in this booklet, or left in view from the previous one. */
  | "filed"
  /** Its shot was discarded or undone, and it has not left the view. */
  | "discarded"
  /** Either a sheet that was already shot, or another student's with nearly the same writing. */
  | "ambiguous";

/** The sheets of the booklet in hand, so that hands-free shoots each of them once. */
export class SheetHistory {
  /** In the order of filing. */
  private filedRecords: SheetRecord[] = [];
  /** The sheet of the latest shot, until it is known to have left the view. */
  private recordInView: SheetRecord | null = null;

  recordShot(signature: SheetSignature, studentId: string): SheetRecord {
    this.recordInView = { ...signature, studentId, isDiscarded: false };
    return this.recordInView;
  }

  /** Filing a sheet under another student drops the records of the previous booklet. */
  markFiled(record: SheetRecord, studentId: string): void {
    record.studentId = studentId;
    this.retainFiled((other) => other.studentId === studentId && other.pageNo !== record.pageNo);
    // Without a number, a nearly blank sheet would match every other blank page.
    if (record.pageNo !== null) this.filedRecords.push(record);
  }

  markDiscarded(record: SheetRecord): void {
    record.isDiscarded = true;
    this.retainFiled((other) => other !== record);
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

  classifySheet(signature: SheetSignature, studentId: string, pageCount: number): SheetMatch {
    const record = this.recordInView;
    const filedRecord = this.filedRecords.find(
      (other) => other.studentId === studentId && isSameSheet(other, signature, "moved"),
    );

    if (record && isSameSheet(record, signature, "obscured")) {
      if (!record.isDiscarded) {
        const isSameStudent = record.studentId === studentId;
        const expectsNextBooklet = !isSameStudent || pageCount === 1;
        if (expectsNextBooklet && !isSameSheet(record, signature, "moved")) return "ambiguous";
        return isSameStudent ? "latest" : "filed";
      }
      const hasGainedPageNo = record.pageNo === null && signature.pageNo !== null;
      if (!hasGainedPageNo) return filedRecord ? "filed" : "discarded";
    }
    if (filedRecord) return this.mayOpenNextBooklet(filedRecord, pageCount) ? "ambiguous" : "filed";

    // One bad outline, as when the booklet is being lifted, makes the same sheet look different.
    const isUnlikelySuccessor =
      record !== null && !record.isDiscarded && !this.isOpeningPage(record);
    return isUnlikelySuccessor && this.mayBeSheetInView(signature) ? "ambiguous" : "new";
  }

  resemblesOtherStudentsSheet(signature: SheetSignature, studentId: string): boolean {
    return this.filedRecords.some((record) => {
      // Without edges the writing cannot be compared, so the latest sheet is known by its number.
      const lacksEdges = !record.inkMap || !signature.inkMap;
      const isObscured =
        record === this.recordInView || (lacksEdges && record === this.filedRecords.at(-1));
      return (
        record.studentId !== studentId &&
        isSameSheet(record, signature, isObscured ? "obscured" : "moved")
      );
    });
  }

  /** Whether a return to `record`'s page is also how the next booklet would begin. */
  private mayOpenNextBooklet(record: SheetRecord, pageCount: number): boolean {
    return this.isOpeningPage(record) && (pageCount === 1 || record !== this.filedRecords.at(-1));
  }

  private isOpeningPage(record: SheetRecord): boolean {
    return record.pageNo === 1 || record === this.filedRecords[0];
  }
}

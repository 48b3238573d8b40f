import { haveCompatibleNumbers, isSameSheet, type SheetSignature } from "./sheetSignature";

export interface SheetRecord extends SheetSignature {
  studentId: string;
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
    // Page 1 may open the next booklet, so a doubtful one is shot and questioned, not skipped.
    const mayOpenBooklet = signature.pageNo === 1;

    if (this.recordInView) {
      const expectsNewSheet = mayOpenBooklet && this.recordInView.studentId !== studentId;
      const tolerance = expectsNewSheet ? "moved" : "obscured";
      if (isSameSheet(this.recordInView, signature, tolerance)) return true;
    }
    return this.filedRecords.some(
      (record) =>
        record.studentId === studentId &&
        isSameSheet(record, signature, mayOpenBooklet ? "exact" : "moved"),
    );
  }

  resemblesOtherStudentsSheet(signature: SheetSignature, studentId: string): boolean {
    return this.filedRecords.some(
      (record) =>
        record.studentId !== studentId &&
        isSameSheet(record, signature, record === this.recordInView ? "obscured" : "moved"),
    );
  }
}

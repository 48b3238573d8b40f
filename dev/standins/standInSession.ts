import type { AbsenceUpdate, PageHistory, PageMark, RemotePage } from "@/contract/pages";
import type { RemoteSession } from "@/contract/sessions";
import { type DemoSession, getDemoDueDate } from "@/dev/demo/demoSchool";
import { deriveProgress } from "@/rules/status";

export interface StandInCapture extends Omit<RemotePage, "isChecked"> {
  studentId: string;
  capturedBy: string;
  supersedes: string[];
  bytes: Uint8Array;
}

/** What the office can change. */
export interface OfficeState {
  isClosed: boolean;
  teacherIds: string[];
  removedStudentIds: string[];
}

/** One session of the stand-in API, held in memory. */
export class StandInSession {
  readonly captures = new Map<string, StandInCapture>();
  private officeState: OfficeState;
  private readonly markedIds = { set_aside: new Set<string>(), checked: new Set<string>() };
  private readonly absences = new Map<string, AbsenceUpdate & { id: string; studentId: string }>();
  private readonly createdAt = new Date();
  private updatedAt = this.createdAt;
  private changeCount = 0;

  constructor(readonly definition: DemoSession) {
    const { teacherIds } = definition;
    this.officeState = { isClosed: false, teacherIds, removedStudentIds: [] };
  }

  get office(): Readonly<OfficeState> {
    return this.officeState;
  }

  get revision(): string {
    return `${this.definition.id}.${this.createdAt.getTime()}.${this.changeCount}`;
  }

  updateOfficeState(changes: Partial<OfficeState>): void {
    this.officeState = { ...this.officeState, ...changes };
    // Two changes within one millisecond still get different times.
    this.updatedAt = new Date(Math.max(Date.now(), this.updatedAt.getTime() + 1));
    this.changeCount++;
  }

  addCapture(capture: StandInCapture): void {
    this.captures.set(capture.id, capture);
    this.changeCount++;
  }

  hasPageMark(captureId: string, mark: PageMark): boolean {
    return this.markedIds[mark].has(captureId);
  }

  addPageMark(captureId: string, mark: PageMark): void {
    this.markedIds[mark].add(captureId);
    this.changeCount++;
  }

  /** Whether `saveAbsence` would add nothing. A withdrawal is permanent. */
  hasAbsence(id: string, update: AbsenceUpdate): boolean {
    const saved = this.absences.get(id);
    return saved !== undefined && (saved.isWithdrawn || !update.isWithdrawn);
  }

  saveAbsence(id: string, studentId: string, update: AbsenceUpdate): void {
    this.absences.set(id, { ...update, id, studentId });
    this.changeCount++;
  }

  listPages(studentId: string, inactiveIds = this.getInactiveIds()): PageHistory["pages"] {
    return [...this.captures.values()]
      .filter((capture) => capture.studentId === studentId)
      .sort((a, b) => a.pageNo - b.pageNo)
      .map(({ id, pageNo, sha256, flags, paperCodeRead, bookletId, capturedAt }) => ({
        id,
        pageNo,
        sha256,
        flags,
        paperCodeRead,
        bookletId,
        capturedAt,
        isChecked: this.hasPageMark(id, "checked"),
        isActive: !inactiveIds.has(id),
      }));
  }

  buildRemoteSession(): RemoteSession {
    const { id, classGroup, exam, students } = this.definition;
    const inactiveIds = this.getInactiveIds();
    return {
      id,
      revision: this.revision,
      dueAt: getDemoDueDate(this.definition, this.createdAt).toISOString(),
      updatedAt: this.updatedAt.toISOString(),
      isClosed: this.office.isClosed,
      classGroup,
      exam,
      students: students
        .filter((student) => !this.office.removedStudentIds.includes(student.id))
        .map((student) => this.buildRemoteStudent(student, inactiveIds)),
      inactiveCaptureIds: [...inactiveIds].sort(),
      otherClasses: [],
    };
  }

  private buildRemoteStudent(student: DemoSession["students"][number], inactiveIds: Set<string>) {
    const pages = this.listPages(student.id, inactiveIds).flatMap(({ isActive, ...page }) =>
      isActive ? [page] : [],
    );
    const absenceMarks = [...this.absences.values()].flatMap(({ studentId, ...mark }) =>
      studentId === student.id ? [mark] : [],
    );
    const currentMarks = absenceMarks.filter((mark) => !mark.isWithdrawn);
    const { status } = deriveProgress(this.definition.exam.pageCount, pages, currentMarks);
    const { id, rosterNo, displayName } = student;
    return { id, rosterNo, displayName, bookletId: null, status, pages, absenceMarks };
  }

  private getInactiveIds(): Set<string> {
    const supersededIds = [...this.captures.values()].flatMap((capture) => capture.supersedes);
    return new Set([...this.markedIds.set_aside, ...supersededIds]);
  }
}

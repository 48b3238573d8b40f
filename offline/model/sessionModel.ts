import type { RemoteSession, RemoteStudent } from "@/contract/sessions";
import type { JobRow } from "@/offline/storage/rows";
import type { SessionView, StudentView } from "@/offline/views";
import { type AbsenceMark, isStudentDone } from "@/rules/status";

import type { LocalPage } from "./localPage";
import { reuseIfEqual } from "./structuralSharing";
import { buildStudentView, listAbsenceMarks } from "./studentView";

interface StudentEntry {
  localPages: Map<string, LocalPage>;
  markJobs: Map<string, JobRow>;
  isStale: boolean;
  view?: StudentView;
  uploadedPageCount: number;
}

/** One session's last server response and local rows. Rebuilds only the students that changed. */
export class SessionModel {
  /** Null if the phone holds work for a session that is no longer assigned. */
  remote: RemoteSession | null = null;
  private readonly students = new Map<string, StudentEntry>();
  private inactiveIds: Set<string> | null = null;
  private view: SessionView | undefined;
  private isStale = true;

  setRemote(remote: RemoteSession): void {
    this.remote = remote;
    this.invalidateAllStudents();
  }

  putPage(localPage: LocalPage): void {
    const { id, studentId } = localPage.page;
    const { localPages } = this.invalidateStudent(studentId);
    // A moved page supersedes a page of another student.
    if (!localPages.has(id) && localPage.supersedes.length > 0) this.invalidateAllStudents();
    localPages.set(id, localPage);
  }

  deletePage({ page, supersedes }: LocalPage): void {
    this.invalidateStudent(page.studentId).localPages.delete(page.id);
    if (supersedes.length > 0) this.invalidateAllStudents();
  }

  putMarkJob(job: JobRow): void {
    this.invalidateStudent(job.studentId).markJobs.set(job.id, job);
    if (job.kind === "set_aside") this.inactiveIds = null;
  }

  deleteMarkJob(job: JobRow): void {
    this.invalidateStudent(job.studentId).markJobs.delete(job.id);
    if (job.kind === "set_aside") this.inactiveIds = null;
  }

  listLocalPages(studentId: string): LocalPage[] {
    return [...this.getEntry(studentId).localPages.values()];
  }

  listMarkJobs(studentId: string): JobRow[] {
    return [...this.getEntry(studentId).markJobs.values()];
  }

  listAbsenceMarks(studentId: string): AbsenceMark[] {
    const student = this.remote?.students.find(({ id }) => id === studentId);
    return student ? listAbsenceMarks(student, this.listMarkJobs(studentId)) : [];
  }

  /** Returns the ids that are superseded or set aside, on the server or on this phone. */
  getInactiveIds(): ReadonlySet<string> {
    if (this.inactiveIds) return this.inactiveIds;
    const inactiveIds = new Set(this.remote?.inactiveCaptureIds);
    for (const { localPages, markJobs } of this.students.values()) {
      for (const { supersedes } of localPages.values()) {
        for (const id of supersedes) inactiveIds.add(id);
      }
      for (const job of markJobs.values()) {
        if (job.kind === "set_aside") inactiveIds.add(job.captureId);
      }
    }
    this.inactiveIds = inactiveIds;
    return inactiveIds;
  }

  getView(): SessionView | undefined {
    if (this.remote && this.isStale) {
      this.view = reuseIfEqual(this.view, this.buildView(this.remote));
      this.isStale = false;
    }
    return this.view;
  }

  private buildView(remote: RemoteSession): SessionView {
    const students = remote.students.map((student) => this.getStudentView(remote, student));
    return {
      id: remote.id,
      className: remote.classGroup.name,
      exam: reuseIfEqual(this.view?.exam, remote.exam),
      dueAt: Date.parse(remote.dueAt),
      isClosed: remote.isClosed,
      otherClasses: reuseIfEqual(this.view?.otherClasses, remote.otherClasses),
      students,
      doneStudentCount: students.filter(({ progress }) => isStudentDone(progress.status)).length,
      uploadedPageCount: students.reduce(
        (sum, student) => sum + this.getEntry(student.id).uploadedPageCount,
        0,
      ),
    };
  }

  private getStudentView(session: RemoteSession, student: RemoteStudent): StudentView {
    const entry = this.getEntry(student.id);
    if (entry.view && !entry.isStale) return entry.view;

    const sources = {
      sessionId: session.id,
      pageCount: session.exam.pageCount,
      remote: student,
      localPages: this.listLocalPages(student.id).map(({ page }) => page),
      markJobs: this.listMarkJobs(student.id),
      inactiveIds: this.getInactiveIds(),
    };
    entry.view = buildStudentView(sources, entry.view);
    entry.uploadedPageCount = entry.view.pages.filter((page) => page.uploadState === "done").length;
    entry.isStale = false;
    return entry.view;
  }

  private getEntry(studentId: string): StudentEntry {
    let entry = this.students.get(studentId);
    if (!entry) {
      entry = { localPages: new Map(), markJobs: new Map(), isStale: true, uploadedPageCount: 0 };
      this.students.set(studentId, entry);
    }
    return entry;
  }

  private invalidateStudent(studentId: string): StudentEntry {
    const entry = this.getEntry(studentId);
    entry.isStale = true;
    this.isStale = true;
    return entry;
  }

  private invalidateAllStudents(): void {
    for (const entry of this.students.values()) entry.isStale = true;
    this.inactiveIds = null;
    this.isStale = true;
  }
}

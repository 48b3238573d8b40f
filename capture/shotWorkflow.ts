import { createStore, type StoreApi } from "zustand/vanilla";

import type { Account, ShotResult } from "@/offline/types";
import type { PendingShot, SessionView } from "@/offline/views";
import type { Filing, ShotAnswer, ShotIntent } from "@/rules/verdictTypes";

import { describeFiling, type FilingNotice, findLatestLocalPage } from "./filingOutcome";
import type { SheetHistory, SheetRecord } from "./sheetHistory";
import type { Feedback, ReadShot, ShotContext, ShotSink } from "./shotTypes";

export interface FiledShot {
  id: string;
  filing: Filing;
  /** Absent for a shot that was taken before the camera was opened. */
  record: SheetRecord | undefined;
}

export interface WorkflowState {
  studentId: string;
  intent: ShotIntent;
  /** The shot that Undo reverts. */
  latestShot: FiledShot | null;
  notice: FilingNotice | null;
  failure: { error: unknown } | null;
  /** An answer, an undo or a move is being written. */
  isWriting: boolean;
  /** The one-shot flow is over, and the screen should return to Student capture. */
  isFinished: boolean;
}

export interface WorkflowOptions {
  account: Pick<Account, "store" | "shots" | "corrections">;
  sessionId: string;
  studentId: string;
  /** Any intent but `page` ends after one shot, whether or not Hands-free is on. */
  intent: ShotIntent;
  history: SheetHistory;
  playFeedback(feedback: Feedback): void;
}

/** Files shots in the order taken, applies the teacher's answers, and tracks the current student. */
export class ShotWorkflow implements ShotSink {
  readonly store: StoreApi<WorkflowState>;
  private readonly pendingRecords = new Map<string, SheetRecord>();
  /** Null once the teacher has changed student by hand, having seen what was missing. */
  private previousFiling: Filing | null = null;
  private saveQueue = Promise.resolve();

  constructor(private readonly options: WorkflowOptions) {
    this.store = createStore<WorkflowState>(() => ({
      studentId: options.studentId,
      intent: options.intent,
      latestShot: null,
      notice: null,
      failure: null,
      isWriting: false,
      isFinished: false,
    }));

    // Pages may have been moved or set aside since the camera was last open.
    const pages = this.getSession()?.students.flatMap((student) => student.pages) ?? [];
    options.history.retainFiled(({ studentId, pageNo }) =>
      pages.some((page) => page.studentId === studentId && page.pageNo === pageNo),
    );
    options.history.clearUnfiledView();
  }

  getSession(): SessionView | undefined {
    const { account, sessionId } = this.options;
    return account.store.getState().sessions?.find(({ id }) => id === sessionId);
  }

  getContext(): ShotContext {
    const { studentId, intent } = this.store.getState();
    const { settings } = this.options.account.store.getState();
    const isHandsFree = settings.isHandsFree && this.options.intent.kind === "page";
    return { studentId, intent, isHandsFree };
  }

  selectStudent(studentId: string): void {
    this.store.setState({ studentId, intent: { kind: "page" }, notice: null });
    this.previousFiling = null;
  }

  /** Applies to the next shot only. */
  setIntent(intent: ShotIntent): void {
    this.store.setState({ intent });
  }

  cancelIntent(): void {
    this.setIntent({ kind: "page" });
    this.finishOneShot();
  }

  waitForSaves(): Promise<void> {
    return this.saveQueue;
  }

  submitShot(shot: ReadShot): Promise<void> {
    const { history } = this.options;
    const { signature, context } = shot;
    const resemblesPreviousSheet =
      context.isHandsFree && history.resemblesOtherStudentsSheet(signature, context.studentId);
    const record = history.recordShot(signature, context.studentId);

    this.saveQueue = this.saveQueue
      .then(() => this.saveShot(shot, resemblesPreviousSheet))
      .then((result) => {
        if (result.verdict.kind !== "accepted") this.options.playFeedback("problem");
        this.pendingRecords.set(result.shotId, record);
        this.applyResult(result, context);
      })
      .catch((error: unknown) => {
        history.clearView();
        this.reportFailure(error);
      });
    return this.saveQueue;
  }

  answerShot(shot: PendingShot, answer: ShotAnswer): Promise<void> {
    return this.runWrite(() => this.recordAnswer(shot, answer));
  }

  /** Files `shot` under `studentId`, with the pages of its booklet that were filed before it. */
  assignStudent(shot: PendingShot, studentId: string, filedPageIds: string[]): Promise<void> {
    return this.runWrite(async () => {
      if (filedPageIds.length > 0) await this.movePages(filedPageIds, studentId);
      await this.recordAnswer(shot, { kind: "set_student", studentId });
    });
  }

  /** Hands-free does not shoot the discarded sheet again until it has left the view. */
  discardShot(shot: PendingShot): Promise<void> {
    return this.runWrite(async () => {
      await this.deleteShot(shot);
      if (shot.facts.studentId === this.store.getState().studentId) this.finishOneShot();
    });
  }

  retakeShot(shot: PendingShot): Promise<void> {
    return this.runWrite(async () => {
      // Only a better picture can change the verdict. Any other retake needs another sheet.
      if (shot.warning.kind === "poor_quality") this.options.history.clearView();
      await this.deleteShot(shot);
    });
  }

  undoShot({ id, filing, record }: FiledShot): Promise<void> {
    const { account, sessionId, history } = this.options;
    return this.runWrite(async () => {
      await account.corrections.undoShot({ id, sessionId });
      if (record) history.markDiscarded(record);
      this.selectStudent(filing.studentId);
      this.store.setState({ latestShot: null });
    });
  }

  /** Later pages of a named booklet follow the moved ones by themselves. */
  giveBooklet(pageIds: string[], studentId: string): Promise<void> {
    return this.runWrite(async () => {
      await this.movePages(pageIds, studentId);
      this.options.history.reassignSheets(this.store.getState().studentId, studentId);
      this.selectStudent(studentId);
      this.store.setState({ latestShot: null });
    });
  }

  reportFailure(error: unknown): void {
    this.store.setState({ failure: { error } });
    this.options.playFeedback("problem");
  }

  dismissFailure(): void {
    this.store.setState({ failure: null });
  }

  private saveShot(shot: ReadShot, resemblesPreviousSheet: boolean): Promise<ShotResult> {
    const { account, sessionId } = this.options;
    const { studentId, intent, isHandsFree } = shot.context;
    const { corners, geometry, marker, hasConflictingMarkers, footer, qualityFlags } = shot.reading;
    const session = this.getSession();
    const handsFree = {
      previousStudentId: (session && findLatestLocalPage(session))?.studentId ?? null,
      resemblesPreviousSheet,
      followsPendingShot: this.pendingRecords.size > 0,
    };
    const facts = { studentId, intent, marker, hasConflictingMarkers, footer, qualityFlags };
    return account.shots.saveShot({
      sessionId,
      photo: shot.photo,
      corners,
      geometry,
      facts: isHandsFree ? { ...facts, handsFree } : facts,
    });
  }

  private async recordAnswer(shot: PendingShot, answer: ShotAnswer): Promise<void> {
    const result = await this.options.account.shots.answerShot(shot.id, answer);
    // A shot left over from another student must not redirect the camera that was opened for this one.
    const isLeftover =
      !this.pendingRecords.has(shot.id) && shot.facts.studentId !== this.store.getState().studentId;
    if (!isLeftover) this.applyResult(result, shot.facts);
  }

  private applyResult(
    { shotId, verdict }: ShotResult,
    context: Pick<ShotContext, "studentId" | "intent">,
  ): void {
    const session = this.getSession();
    if (verdict.kind !== "accepted" || !session) return;

    const { filing } = verdict;
    const record = this.pendingRecords.get(shotId);
    this.pendingRecords.delete(shotId);
    if (record) this.options.history.markFiled(record, filing.studentId);

    const hasEdges = record?.inkMap !== null;
    const outcome = describeFiling(filing, this.previousFiling, hasEdges, session);
    const isSameBooklet = this.previousFiling?.studentId === filing.studentId;
    this.previousFiling = filing;
    this.options.playFeedback(outcome.feedback);
    this.store.setState(({ studentId, intent, notice }) => ({
      // The teacher may have moved on during the save. Only a redirected shot overrides that.
      studentId: filing.studentId === context.studentId ? studentId : filing.studentId,
      intent: context.intent.kind === "page" ? intent : { kind: "page" },
      latestShot: { id: shotId, filing, record },
      notice: outcome.notice ?? (isSameBooklet && notice?.kind === "pages_missing" ? notice : null),
    }));
    this.finishOneShot();
  }

  private finishOneShot(): void {
    const { account, sessionId } = this.options;
    const { pendingShots } = account.store.getState();
    const hasPendingShot = pendingShots.some((shot) => shot.sessionId === sessionId);
    if (!this.getContext().isHandsFree && !hasPendingShot)
      this.store.setState({ isFinished: true });
  }

  private async deleteShot({ id }: PendingShot): Promise<void> {
    await this.options.account.shots.discardShot(id);
    const record = this.pendingRecords.get(id);
    if (record) this.options.history.markDiscarded(record);
    this.pendingRecords.delete(id);
  }

  private async movePages(pageIds: string[], studentId: string): Promise<void> {
    const { account, sessionId } = this.options;
    const pages = pageIds.map((id) => ({ id, sessionId }));
    await account.corrections.movePages(pages, studentId);
  }

  /** Ignores a second tap while `write` runs, and shows its failure. */
  private async runWrite(write: () => Promise<void>): Promise<void> {
    if (this.store.getState().isWriting) return;
    this.store.setState({ isWriting: true });
    try {
      await write();
    } catch (error) {
      this.reportFailure(error);
    } finally {
      this.store.setState({ isWriting: false });
    }
  }
}

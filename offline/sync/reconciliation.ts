import type { RemoteSession, RemoteStudent } from "@/contract/sessions";
import type { AccountContext } from "@/offline/accountContext";
import type { AccountModel } from "@/offline/model/accountModel";
import type { JobRow } from "@/offline/storage/rows";
import { isUploadExpired } from "@/rules/retention";
import { shouldResendRefusedJob } from "@/rules/retry";

export interface SessionUpdate {
  /** Null if the request covered every session. */
  onlySessionId: string | null;
  changedSessionIds: string[];
}

/** The jobs that had ended when a sync request began. Its response says nothing of later ones. */
interface JobSnapshot {
  failedJobs: JobRow[];
  doneJobIds: string[];
}

export function takeJobSnapshot(model: AccountModel): JobSnapshot {
  return { failedJobs: model.listFailedJobs(), doneJobIds: [...model.unsyncedJobIds] };
}

/** Marks the jobs of `snapshot` as synced, and returns those that must be sent again. */
export function reconcileJobs(
  model: AccountModel,
  snapshot: JobSnapshot,
  update: SessionUpdate,
): JobRow[] {
  const isSynced = (id: string) => update.onlySessionId === null || update.onlySessionId === id;
  const sessionIdsToVerify = new Set(update.changedSessionIds);
  for (const job of snapshot.doneJobIds.flatMap((id) => model.jobs.get(id) ?? [])) {
    if (!isSynced(job.sessionId)) continue;
    model.unsyncedJobIds.delete(job.id);
    sessionIdsToVerify.add(job.sessionId);
  }

  const stillFailedJobs = snapshot.failedJobs.filter((job) => job === model.jobs.get(job.id));
  return model
    .listAssignedSessions()
    .filter((session) => isSynced(session.id))
    .flatMap((session) => [
      ...stillFailedJobs.filter(
        (job) => job.sessionId === session.id && shouldResendRefusedJob(job, session),
      ),
      ...(sessionIdsToVerify.has(session.id) ? listJobsLostByServer(model, session) : []),
    ]);
}

/** Deletes the rows of expired uploads. The cached sessions hold all that the grid needs of them. */
export function deleteExpiredRows(context: AccountContext): Promise<void> {
  const { model, ports, writeLock } = context;
  return writeLock.runExclusive(async () => {
    const now = ports.clock.getWallTime();
    const ids = [...model.jobs.values()]
      .filter((job) => isUploadExpired(job.doneAt, now) && !model.unsyncedJobIds.has(job.id))
      .map((job) => job.id);
    if (ids.length > 0) await context.commitChanges({ deletedCaptureIds: ids, deletedJobIds: ids });
  });
}

/** Lists done jobs whose effect `session` lacks, as after the server is restored from a backup. */
function listJobsLostByServer(model: AccountModel, session: RemoteSession): JobRow[] {
  const inactiveIds = new Set(session.inactiveCaptureIds);
  const sessionModel = model.getSession(session.id);
  return session.students.flatMap((student) =>
    [
      ...sessionModel
        .listLocalPages(student.id)
        .flatMap(({ page }) => model.jobs.get(page.id) ?? []),
      ...sessionModel.listMarkJobs(student.id),
    ].filter(
      (job) =>
        job.state === "done" &&
        !model.unsyncedJobIds.has(job.id) &&
        !isJobReflected(job, student, inactiveIds),
    ),
  );
}

function isJobReflected(job: JobRow, student: RemoteStudent, inactiveIds: Set<string>): boolean {
  const findActivePage = () => student.pages.find((page) => page.id === job.captureId);
  switch (job.kind) {
    case "page":
      return inactiveIds.has(job.captureId) || findActivePage() !== undefined;
    case "set_aside":
      return inactiveIds.has(job.captureId);
    case "checked":
      // The response does not say whether an inactive page is checked.
      return findActivePage()?.isChecked ?? true;
    case "absence":
      return student.absenceMarks.some(
        (mark) => mark.id === job.absence.id && (mark.isWithdrawn || !job.absence.isWithdrawn),
      );
  }
}

import type { RemoteSession, RemoteStudent } from "@/contract/sessions";
import type { AccountModel } from "@/offline/model/accountModel";
import type { JobRow } from "@/offline/storage/rows";

/**
 * Lists the done jobs whose effect `session` lacks although it was requested after they ended. That
 * happens if the server was restored from a backup.
 */
export function listJobsLostByServer(model: AccountModel, session: RemoteSession): JobRow[] {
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
        !model.jobIdsDoneSinceSync.has(job.id) &&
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

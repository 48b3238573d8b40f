import type { PageMark } from "@/contract/pages";
import type { AccountContext } from "@/offline/accountContext";
import type { StudentKey } from "@/offline/api";
import { createJob } from "@/offline/queue/jobStates";
import type { JobRow } from "@/offline/storage/rows";
import type { PageKey } from "@/offline/types";
import type { AbsenceMark } from "@/rules/status";

import { requireActivePage, requireJobSubject, requireStudent } from "./lookups";

export function createMarkJob(
  { model, ports }: AccountContext,
  page: PageKey & StudentKey & { pageNo: number },
  kind: PageMark,
): JobRow {
  const payload = { kind, captureId: page.id, pageNo: page.pageNo, absence: null };
  return createJob(ports.crypto.createUuid(), requireJobSubject(model, page), payload);
}

export function markPage(context: AccountContext, key: PageKey, mark: PageMark): Promise<void> {
  return context.writeLock.runExclusive(async () => {
    const page = requireActivePage(context.model, key);
    if (mark === "checked" && page.isChecked) return;
    await context.commitChanges({ jobs: [createMarkJob(context, page, mark)] });
  });
}

export function setAbsence(
  context: AccountContext,
  key: StudentKey,
  isAbsent: boolean,
): Promise<void> {
  const { model, ports } = context;

  function createAbsenceJob(mark: AbsenceMark, isWithdrawn: boolean): JobRow {
    return createJob(ports.crypto.createUuid(), requireJobSubject(model, key), {
      kind: "absence",
      captureId: null,
      pageNo: null,
      absence: { id: mark.id, knownCaptureIds: [...mark.knownCaptureIds], isWithdrawn },
    });
  }

  return context.writeLock.runExclusive(async () => {
    const student = requireStudent(model, key);
    if (isAbsent === (student.progress.status === "absent")) return;

    if (isAbsent) {
      const knownCaptureIds = student.pages.map((page) => page.id);
      const mark = { id: ports.crypto.createUuid(), knownCaptureIds };
      await context.commitChanges({ jobs: [createAbsenceJob(mark, false)] });
    } else {
      const marks = model.getSession(key.sessionId).listAbsenceMarks(key.studentId);
      await context.commitChanges({ jobs: marks.map((mark) => createAbsenceJob(mark, true)) });
    }
  });
}

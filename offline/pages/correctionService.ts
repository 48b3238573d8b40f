import type { AccountContext } from "@/offline/accountContext";
import type { CorrectionService, PageKey } from "@/offline/types";
import type { PageFlag } from "@/rules/flags";
import { isExtraSheet } from "@/rules/status";

import { mergeChanges } from "./captureChanges";
import { requireActivePage, requireSession, requireStudent } from "./lookups";
import { createMarkJob, markPage, setAbsence } from "./marks";
import type { PageCopier, PageCopy } from "./pageCopier";
import { listEarlierVersions } from "./pageVersions";
import { undoShot } from "./undoShot";

export function createCorrectionService(
  context: AccountContext,
  copier: PageCopier,
): CorrectionService {
  const { model, writeLock } = context;

  /** Stores all of `copies`, each superseding its source, or none if a source has changed. */
  function commitRefiledCopies(copies: PageCopy[]): Promise<void> {
    return writeLock.runExclusive(async () => {
      for (const { source } of copies) requireActivePage(model, source);
      const changes = copies.map((copy) => copier.planCopy(copy, [copy.source.id]));
      await context.commitChanges(mergeChanges(changes));
    });
  }

  /** The page stays in its cell with its flags, so "Looks fine" carries over to the copy. */
  function commitEditedCopy(copy: PageCopy): Promise<string> {
    return writeLock.runExclusive(async () => {
      const source = requireActivePage(model, copy.source);
      const jobs = source.isChecked ? [createMarkJob(context, copy.draft, "checked")] : [];
      await context.commitChanges(mergeChanges([copier.planCopy(copy, [source.id]), { jobs }]));
      return copy.draft.id;
    });
  }

  /** The stored `duplicate` flag describes the old cell. For the new cell it is derived. */
  async function copyToCell(key: PageKey, cell: { studentId: string } | { pageNo: number }) {
    const copy = await copier.copyPage(requireActivePage(model, key));
    const flags: PageFlag[] = copy.draft.flags.filter((flag) => flag !== "duplicate");
    return { ...copy, draft: { ...copy.draft, ...cell, flags } };
  }

  async function copyToStudent(keys: PageKey[], studentId: string): Promise<PageCopy[]> {
    const copies: PageCopy[] = [];
    for (const key of keys) copies.push(await copyToCell(key, { studentId }));
    return copies;
  }

  return {
    undoShot: (key) => undoShot(context, copier, key),
    listEarlierVersions: (student, pageNo) => listEarlierVersions(context, student, pageNo),
    setPageAside: (key) => markPage(context, key, "set_aside"),
    markPageChecked: (key) => markPage(context, key, "checked"),
    setAbsence: (student, isAbsent) => setAbsence(context, student, isAbsent),

    async renumberPage(key, pageNo) {
      const { pageCount } = requireSession(model, key.sessionId).exam;
      if (!Number.isInteger(pageNo) || pageNo < 1 || pageNo > pageCount) {
        throw new RangeError(`pageNo must be an integer from 1 to ${pageCount}, got ${pageNo}`);
      }
      if (requireActivePage(model, key).pageNo === pageNo) return key.id;

      const copy = await copyToCell(key, { pageNo });
      const { flags } = copy.draft;
      if (!isExtraSheet(copy.draft) && !flags.includes("manual_page")) flags.push("manual_page");
      await commitRefiledCopies([copy]);
      return copy.draft.id;
    },

    async movePages(keys, studentId) {
      const copies = await copyToStudent(keys, studentId);
      await commitRefiledCopies(copies);
      return copies.map((copy) => copy.draft.id);
    },

    async swapPages(first, second) {
      await commitRefiledCopies([
        ...(await copyToStudent(first.pages, second.studentId)),
        ...(await copyToStudent(second.pages, first.studentId)),
      ]);
    },

    async rotatePage(key, quarterTurns) {
      const page = requireActivePage(model, key);
      return commitEditedCopy(await copier.copyRotatedPage(page, quarterTurns));
    },

    async cropPage(key, corners) {
      const page = requireActivePage(model, key);
      return commitEditedCopy(await copier.copyCroppedPage(page, corners));
    },

    async restoreVersion(version) {
      const copy = await copier.copyPage(version);
      return writeLock.runExclusive(async () => {
        // A page may have several extra sheets, so a restored one displaces nothing.
        const displacedIds = requireStudent(model, version)
          .pages.filter((page) => page.pageNo === version.pageNo)
          .filter((page) => !isExtraSheet(page) && !isExtraSheet(version))
          .map((page) => page.id);
        await context.commitChanges(copier.planCopy(copy, displacedIds));
        return copy.draft.id;
      });
    },
  };
}

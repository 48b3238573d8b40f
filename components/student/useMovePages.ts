import { useDialogs } from "@/components/modals/useDialogs";
import { useOperation } from "@/components/modals/useOperation";
import { useAccount } from "@/contexts/AccountContext";
import { useSetToast } from "@/contexts/ToastContext";
import type { PageView, StudentView } from "@/offline/views";
import { formatCount, formatPageList } from "@/utils/format";
import { findSharedPageNos } from "@/utils/pageSlots";
import { formatPageName } from "@/utils/pageText";

/** Moves pages from `owner` to a student whom the teacher picks. */
export function useMovePages(sessionId: string, owner: StudentView) {
  const { corrections } = useAccount();
  const { pickStudent, showDialog } = useDialogs();
  const { isBusy, runOperation } = useOperation();
  const setToast = useSetToast();

  /** `swapPages` are the pages of `target` that go to `owner` if the teacher chooses to swap. */
  async function movePages(
    pages: PageView[],
    target: StudentView,
    swapPages: PageView[],
    noun: "pages" | "booklets",
  ) {
    const sharedPageNos = findSharedPageNos(pages, target.pages);
    const choice =
      sharedPageNos.length === 0
        ? "move"
        : await showDialog({
            icon: "swap-horiz",
            tone: "flagged",
            title: `${target.displayName} already has ${formatPageList(sharedPageNos).toLowerCase()}`,
            message: `Swap if the two ${noun} were mixed up. Or keep both, and choose between them later.`,
            actions: [
              { label: `Swap ${noun}`, value: "swap" },
              { label: "Move and keep both", value: "move" },
              { label: "Cancel", value: null },
            ],
          });
    if (choice === null) return;

    await runOperation(async () => {
      if (choice === "swap") {
        await corrections.swapPages(
          { studentId: owner.id, pages },
          { studentId: target.id, pages: swapPages },
        );
        setToast({ message: `Swapped with ${target.displayName}` });
        return;
      }
      const movedIds = await corrections.movePages(pages, target.id);
      const movedPages = movedIds.map((id) => ({ id, sessionId }));
      setToast({
        message: `${formatCount(pages.length, "page")} moved to ${target.displayName}`,
        onUndo: () => runOperation(() => corrections.movePages(movedPages, owner.id)),
      });
    });
  }

  async function movePage(page: PageView) {
    const target = await pickStudent({
      sessionId,
      title: "Whose page is this?",
      subtitle: formatPageName(page),
      excludedStudentId: owner.id,
    });
    if (target === null) return;
    const swapPages = target.pages.filter((other) => findSharedPageNos([page], [other]).length > 0);
    await movePages([page], target, swapPages, "pages");
  }

  async function moveBooklet() {
    const target = await pickStudent({
      sessionId,
      title: "Whose booklet is this?",
      subtitle: `${formatCount(owner.pages.length, "page")} from ${owner.displayName}`,
      excludedStudentId: owner.id,
    });
    if (target !== null) await movePages(owner.pages, target, target.pages, "booklets");
  }

  return { isMoving: isBusy, movePage, moveBooklet };
}

import { useDialogs } from "@/components/modals/useDialogs";
import { useOperation } from "@/components/modals/useOperation";
import { useAccount } from "@/contexts/AccountContext";
import { useSetToast } from "@/contexts/ToastContext";
import type { PageView, StudentView } from "@/offline/views";
import { isExtraSheet } from "@/rules/status";
import { formatPageName } from "@/utils/pageText";

/** Resolving a duplicate clears only that flag. Any other still needs its own "Looks fine". */
function isOnlyFlaggedDuplicate(page: PageView): boolean {
  return page.needsCheck && page.flags.every((flag) => flag === "duplicate");
}

/**
 * The corrections of Page review, each with its question. A correction creates a new capture, which
 * is passed to `onShowPage` so that the screen follows the page.
 */
export function usePageCorrections(
  pageCount: number,
  student: StudentView,
  onShowPage: (pageNo: number, pageId: string) => void,
) {
  const { corrections } = useAccount();
  const { confirmAction, pickPageNo, showMenu } = useDialogs();
  const { isBusy, runOperation } = useOperation();
  const setToast = useSetToast();
  const { missingPageNos } = student.progress;

  async function renumberPage(page: PageView) {
    const isExtra = isExtraSheet(page);
    const pageNo = await pickPageNo({
      title: isExtra ? "After which page?" : "Which page is this?",
      subtitle: `Now filed as ${formatPageName(page).toLowerCase()}`,
      pageCount,
      missingPageNos,
      suggestedPageNo: isExtra ? null : missingPageNos.at(0),
    });
    if (pageNo === null || pageNo === page.pageNo) return;

    if (!isExtra && !missingPageNos.includes(pageNo)) {
      const isConfirmed = await confirmAction({
        icon: "content-copy",
        tone: "flagged",
        title: `Page ${pageNo} is already captured`,
        message: "Both are kept, and you can then compare them and choose one.",
        confirmLabel: "Keep both",
      });
      if (!isConfirmed) return;
    }
    await runOperation(async () =>
      onShowPage(pageNo, await corrections.renumberPage(page, pageNo)),
    );
  }

  function rotatePage(page: PageView) {
    const applyRotation = (quarterTurns: 1 | 2 | 3) =>
      runOperation(async () =>
        onShowPage(page.pageNo, await corrections.rotatePage(page, quarterTurns)),
      );
    return showMenu({
      title: "Rotate",
      items: [
        { icon: "rotate-left", label: "Turn left", onSelect: () => applyRotation(3) },
        { icon: "rotate-right", label: "Turn right", onSelect: () => applyRotation(1) },
        { icon: "sync", label: "Turn upside down", onSelect: () => applyRotation(2) },
      ],
    });
  }

  async function setPageAside(page: PageView) {
    const isConfirmed = await confirmAction({
      icon: "archive",
      title: "Set this page aside?",
      message:
        "It leaves the booklet but is not deleted. You can restore it from Earlier versions.",
      confirmLabel: "Set aside",
    });
    if (!isConfirmed) return;
    await runOperation(async () => {
      await corrections.setPageAside(page);
      setToast({ message: `${formatPageName(page)} set aside` });
    });
  }

  function markPageChecked(page: PageView) {
    return runOperation(() => corrections.markPageChecked(page));
  }

  /** Resolves a duplicate: keeps `page` and sets the rest of `copies` aside. */
  function keepOnlyCopy(page: PageView, copies: PageView[]) {
    return runOperation(async () => {
      for (const copy of copies.filter(({ id }) => id !== page.id))
        await corrections.setPageAside(copy);

      if (isOnlyFlaggedDuplicate(page)) await corrections.markPageChecked(page);
      setToast({ message: "Kept. The rest is in Earlier versions." });
    });
  }

  /** Resolves a duplicate by accepting all of `copies`. `page` is the copy on screen. */
  function keepAllCopies(page: PageView, copies: PageView[]) {
    return runOperation(async () => {
      for (const copy of copies) {
        if (copy.id === page.id || isOnlyFlaggedDuplicate(copy))
          await corrections.markPageChecked(copy);
      }
    });
  }

  return {
    isBusy,
    renumberPage,
    rotatePage,
    setPageAside,
    markPageChecked,
    keepOnlyCopy,
    keepAllCopies,
  };
}

export type PageCorrections = ReturnType<typeof usePageCorrections>;

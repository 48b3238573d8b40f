import { View } from "react-native";

import { FixedText, type TextColor } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import type { StudentView } from "@/offline/views";
import { listPageNos } from "@/rules/status";
import { formatPageList } from "@/utils/format";

const MAX_VISIBLE_CELL_COUNT = 12;

const CELL_STYLES = {
  captured: { className: "bg-complete", color: "on-fill", icon: "check" },
  flagged: { className: "bg-flagged", color: "on-fill", icon: "flag" },
  next: { className: "border-2 border-accent", color: "foreground", icon: null },
  missing: { className: "bg-control", color: "muted", icon: null },
} satisfies Record<string, { className: string; color: TextColor; icon: IconName | null }>;

interface PageStripProps {
  student: StudentView;
  pageCount: number;
  /** The page that was last shot for `student`, or 0. */
  latestPageNo: number;
}

/** One cell for each page. In a long exam, the window slides to keep the next page in view. */
export function PageStrip({ student, pageCount, latestPageNo }: PageStripProps) {
  const { missingPageNos } = student.progress;
  const nextPageNo = missingPageNos.find((pageNo) => pageNo > latestPageNo) ?? missingPageNos.at(0);
  const centeredStartIndex = (nextPageNo ?? pageCount) - MAX_VISIBLE_CELL_COUNT / 2 - 1;
  const startIndex = Math.max(0, Math.min(centeredStartIndex, pageCount - MAX_VISIBLE_CELL_COUNT));
  const pageNos = listPageNos(pageCount).slice(startIndex, startIndex + MAX_VISIBLE_CELL_COUNT);

  function getCellStyle(pageNo: number) {
    if (pageNo === nextPageNo) return CELL_STYLES.next;
    if (missingPageNos.includes(pageNo)) return CELL_STYLES.missing;
    const needsCheck = student.pages.some((page) => page.pageNo === pageNo && page.needsCheck);
    return needsCheck ? CELL_STYLES.flagged : CELL_STYLES.captured;
  }

  return (
    <View
      accessible
      role="img"
      aria-label={
        missingPageNos.length > 0
          ? `${formatPageList(missingPageNos)} still to capture`
          : "Every page is captured"
      }
      className="flex-row justify-center gap-1 px-3 pt-2"
    >
      {pageNos.map((pageNo) => {
        const { className, color, icon } = getCellStyle(pageNo);
        return (
          <View
            key={pageNo}
            className={`h-9 max-w-10 flex-1 items-center justify-center rounded-md ${className}`}
          >
            <FixedText fontSize={13} font="semibold" color={color}>
              {pageNo}
            </FixedText>
            {icon && <Icon name={icon} size={11} color="on-fill" />}
          </View>
        );
      })}
    </View>
  );
}

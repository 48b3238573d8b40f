import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { StatusChip } from "@/components/ui/StatusChip";
import { formatPageRanges } from "@/rules/pageRanges";
import { isStudentDone, type StudentProgress } from "@/rules/status";

export function StudentStatusLine({ progress }: { progress: StudentProgress }) {
  const { status, missingPageNos, toCheckCount } = progress;
  return (
    <View accessible className="flex-row items-center justify-center gap-3 px-5 py-3">
      <StatusChip status={status} />
      {!isStudentDone(status) && (
        <AppText numberOfLines={2} className="shrink">
          {/* "Missing 3" would read as a count. */}
          {missingPageNos.length === 1 ? "Missing page " : "Missing "}
          <AppText size="inherit" font="bold" color="accent-text">
            {formatPageRanges(missingPageNos)}
          </AppText>
        </AppText>
      )}
      {status === "complete" && toCheckCount > 0 && (
        <AppText font="semibold" color="flagged-text">{`${toCheckCount} to check`}</AppText>
      )}
    </View>
  );
}

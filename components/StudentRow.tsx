import { memo } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { StatusChip } from "@/components/ui/StatusChip";
import { Touchable } from "@/components/ui/Touchable";
import type { StudentView } from "@/offline/views";
import { formatRosterNo, getAbsenceActionLabel } from "@/utils/studentText";

interface StudentRowProps {
  student: StudentView;
  pageCount: number;
  onPress(student: StudentView): void;
  onToggleAbsence?(student: StudentView): void;
}

export const StudentRow = memo(function StudentRow({
  student,
  pageCount,
  onPress,
  onToggleAbsence,
}: StudentRowProps) {
  const { status, capturedCount, toCheckCount } = student.progress;
  const absenceProps = onToggleAbsence && {
    onLongPress: () => onToggleAbsence(student),
    accessibilityActions: [{ name: "toggleAbsence", label: getAbsenceActionLabel(status) }],
    onAccessibilityAction: () => onToggleAbsence(student),
  };

  return (
    <Touchable
      testID={`student-row-${student.rosterNo}`}
      className="min-h-16 flex-row items-center gap-3 rounded-xl bg-card px-4 py-2.5"
      onPress={() => onPress(student)}
      {...absenceProps}
    >
      <AppText size="sm" font="mono" color="muted">
        {formatRosterNo(student.rosterNo)}
      </AppText>
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        {/* The chip wraps under the name when the two do not fit side by side. */}
        <View className="max-w-full grow">
          <AppText font="semibold" numberOfLines={3} className="text-left">
            {student.displayName}
          </AppText>
          <AppText size="sm" color="muted">
            {`${capturedCount}/${pageCount} ${pageCount === 1 ? "page" : "pages"}`}
            {toCheckCount > 0 && (
              <AppText size="inherit" font="medium" color="flagged-text">
                {` · ${toCheckCount} to check`}
              </AppText>
            )}
          </AppText>
        </View>
        <StatusChip status={status} />
      </View>
    </Touchable>
  );
});

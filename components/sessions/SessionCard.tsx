import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { View } from "react-native";

import type { RootNavigation } from "@/app/routes";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { TONES } from "@/components/ui/tones";
import { Touchable } from "@/components/ui/Touchable";
import type { SessionView } from "@/offline/views";
import { formatCount } from "@/utils/format";
import { describeSessionState, isSessionFinished } from "@/utils/sessionText";

export const SessionCard = memo(function SessionCard({
  session,
  now,
}: {
  session: SessionView;
  now: number;
}) {
  const navigation = useNavigation<RootNavigation>();
  const { className, exam, students, doneStudentCount } = session;
  const state = describeSessionState(session, now);
  const progressText = `${doneStudentCount} of ${formatCount(students.length, "student")}`;

  return (
    <Touchable
      testID={`session-card-${session.id}`}
      className="gap-2 rounded-xl bg-card p-5"
      onPress={() => navigation.navigate("ClassList", { sessionId: session.id })}
    >
      <View className="mb-1 flex-row items-center gap-2">
        <View className="flex-1">
          <View className="flex-row items-center gap-2">
            <View className={`h-2.5 w-2.5 rounded-full ${TONES[state.tone].fillClass}`} />
            <AppText size="sm" color="muted" className="shrink">
              {state.text}
            </AppText>
          </View>
          <AppText size="2xl" font="bold">
            {className}
          </AppText>
          <AppText color="accent-text">
            {`${exam.title} · `}
            <AppText size="inherit" font="mono" color="accent-text">
              {exam.paperCode}
            </AppText>
          </AppText>
        </View>
        <Icon name="chevron-right" size={28} color="muted" />
      </View>
      <ProgressBar
        accessibilityLabel="Students done"
        fraction={doneStudentCount / Math.max(students.length, 1)}
        tone={isSessionFinished(session) ? "complete" : "accent"}
      />
      <AppText size="sm" color="muted">
        {progressText}
      </AppText>
    </Touchable>
  );
});

import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import type { RootNavigation } from "@/app/routes";
import { useHandBackSections } from "@/components/handBack/useHandBackSections";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { ProgressRing } from "@/components/ui/ProgressRing";
import { Touchable } from "@/components/ui/Touchable";
import type { SessionView, StudentView } from "@/offline/views";
import { findResumeStudent } from "@/rules/nextStudent";
import { summarizeHandBack } from "@/utils/handBack";
import { getShortName } from "@/utils/names";

interface ClassSummaryProps {
  session: SessionView;
  onOpenStudent(student: StudentView): void;
}

export function ClassSummary({ session, onOpenStudent }: ClassSummaryProps) {
  const { students, doneStudentCount } = session;
  const resumeStudent = findResumeStudent(students);
  const hasStarted = students.some((student) => student.progress.status !== "pending");

  return (
    <Card>
      <View className="flex-row items-center gap-4 p-4">
        <ProgressRing
          accessibilityLabel="Students done"
          size={84}
          count={doneStudentCount}
          total={students.length}
          text={`${doneStudentCount}/${students.length}`}
          tone={resumeStudent === null ? "complete" : "accent"}
        />
        {resumeStudent === null ? (
          <AppText size="lg" font="semibold" className="flex-1">
            Every student is done
          </AppText>
        ) : (
          <Button
            label={`${hasStarted ? "Continue" : "Start"}: ${getShortName(resumeStudent.displayName)}`}
            className="flex-1"
            onPress={() => onOpenStudent(resumeStudent)}
          />
        )}
      </View>
      <HandBackLink session={session} />
    </Card>
  );
}

function HandBackLink({ session }: { session: SessionView }) {
  const navigation = useNavigation<RootNavigation>();
  const sections = useHandBackSections(session);
  const isReady = sections.length === 0;
  return (
    <Touchable
      className="min-h-14 flex-row items-center gap-3 border-t-2 border-page py-2.5 pl-4 pr-3"
      onPress={() => navigation.navigate("HandBack", { sessionId: session.id })}
    >
      <Icon
        name={isReady ? "verified" : "checklist"}
        color={isReady ? "complete-text" : "accent-text"}
      />
      <View className="flex-1">
        <AppText size="sm" font="semibold">
          Before you hand the booklets back
        </AppText>
        <AppText size="sm" color={isReady ? "complete-text" : "muted"}>
          {summarizeHandBack(sections)}
        </AppText>
      </View>
      <Icon name="chevron-right" color="muted" />
    </Touchable>
  );
}

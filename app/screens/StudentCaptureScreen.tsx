import { View } from "react-native";

import type { RootScreenProps } from "@/app/routes";
import { useMissingPagesPrompt } from "@/components/modals/useMissingPagesPrompt";
import { PageGrid } from "@/components/student/PageGrid";
import { StudentMenuButton } from "@/components/student/StudentMenuButton";
import { StudentNotice } from "@/components/student/StudentNotice";
import { StudentStatusLine } from "@/components/student/StudentStatusLine";
import { useAbsenceToggle } from "@/components/student/useAbsenceToggle";
import { FixedText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { DetailHeader } from "@/components/ui/DetailHeader";
import { Icon } from "@/components/ui/Icon";
import { Screen } from "@/components/ui/Screen";
import { ToastOutlet } from "@/components/ui/ToastOutlet";
import { Touchable } from "@/components/ui/Touchable";
import { UnavailableScreen } from "@/components/UnavailableScreen";
import { useSession, useStudent } from "@/contexts/AccountContext";
import { useSessionPolling } from "@/contexts/useSessionPolling";
import { findNextStudent } from "@/rules/nextStudent";
import { isStudentDone } from "@/rules/status";
import { formatCount } from "@/utils/format";
import type { PageSlot } from "@/utils/pageSlots";
import { getAbsenceActionLabel } from "@/utils/studentText";

export function StudentCaptureScreen({ navigation, route }: RootScreenProps<"StudentCapture">) {
  const { sessionId, studentId } = route.params;
  const session = useSession(sessionId);
  const student = useStudent(sessionId, studentId);
  const confirmMissingPages = useMissingPagesPrompt();
  const toggleAbsence = useAbsenceToggle(sessionId);
  useSessionPolling(sessionId);

  if (session === undefined) return <UnavailableScreen subject="session" />;
  if (student === undefined) return <UnavailableScreen subject="student" />;

  const { pageCount } = session.exam;
  const { progress } = student;
  // Once the student is done, the accent moves from Capture to Next student.
  const isDone = isStudentDone(progress.status);
  const captureColor = isDone ? "accent-text" : "on-fill";

  const openSlot = ({ pageNo, pages }: PageSlot) =>
    navigation.navigate("PageReview", { sessionId, studentId, pageNo, pageId: pages.at(-1)?.id });

  const openNextStudent = async () => {
    if (!(await confirmMissingPages(student))) return;
    const nextStudent = findNextStudent(session.students, studentId);
    if (nextStudent === null) navigation.popTo("ClassList", { sessionId });
    else navigation.replace("StudentCapture", { sessionId, studentId: nextStudent.id });
  };

  return (
    <Screen testID="student-capture-screen">
      <DetailHeader
        title={student.displayName}
        subtitle={`No. ${student.rosterNo} · ${progress.capturedCount} of ${formatCount(pageCount, "page")}`}
        action={<StudentMenuButton session={session} student={student} />}
      />
      <View className="px-5 pb-1">
        <StudentNotice sessionId={sessionId} student={student} />
      </View>
      <View className="flex-1">
        <PageGrid
          key={studentId}
          pageCount={pageCount}
          pages={student.pages}
          onOpenSlot={openSlot}
        />
        <ToastOutlet />
      </View>
      <StudentStatusLine progress={progress} />
      <Touchable
        aria-label="Capture"
        className={`mx-5 h-[21%] items-center justify-center gap-1 rounded-2xl ${isDone ? "bg-accent-tint" : "bg-accent"}`}
        onPress={() => navigation.navigate("Camera", { sessionId, studentId })}
      >
        <Icon name="photo-camera" size={52} color={captureColor} />
        <FixedText fontSize={28} font="semibold" color={captureColor}>
          Capture
        </FixedText>
      </Touchable>
      <View className="flex-row gap-2 px-5 pb-4 pt-2">
        <Button
          label={progress.status === "absent" ? "Present" : "Absent"}
          accessibilityLabel={getAbsenceActionLabel(progress.status)}
          variant="secondary"
          onPress={() => toggleAbsence(student)}
        />
        <Button
          label="Next student"
          trailingIcon="arrow-forward"
          variant={isDone ? "primary" : "secondary"}
          className="flex-1"
          onPress={openNextStudent}
        />
      </View>
    </Screen>
  );
}

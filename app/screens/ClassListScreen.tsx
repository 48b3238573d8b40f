import { useCallback, useState } from "react";
import { FlatList, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { RootScreenProps } from "@/app/routes";
import { LowStorageNotice } from "@/components/LowStorageNotice";
import { useDialogs } from "@/components/modals/useDialogs";
import { PendingShotsNotice } from "@/components/PendingShotsNotice";
import { ClassSummary } from "@/components/sessions/ClassSummary";
import { useAbsenceToggle } from "@/components/student/useAbsenceToggle";
import { StudentRow } from "@/components/StudentRow";
import { SyncNotice } from "@/components/SyncNotice";
import { DetailHeader } from "@/components/ui/DetailHeader";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { ToastOutlet } from "@/components/ui/ToastOutlet";
import { UnavailableScreen } from "@/components/UnavailableScreen";
import { usePendingShots, useSession } from "@/contexts/AccountContext";
import { useSessionPolling } from "@/contexts/useSessionPolling";
import type { StudentView } from "@/offline/views";
import { isStudentDone } from "@/rules/status";
import { formatCount } from "@/utils/format";

export function ClassListScreen({ navigation, route }: RootScreenProps<"ClassList">) {
  const { sessionId } = route.params;
  const session = useSession(sessionId);
  const pendingShots = usePendingShots(sessionId);
  const insets = useSafeAreaInsets();
  const { pickStudent } = useDialogs();
  const toggleAbsence = useAbsenceToggle(sessionId);
  const [filter, setFilter] = useState<"all" | "pending">("all");
  useSessionPolling(sessionId);

  const openStudent = useCallback(
    (student: StudentView) =>
      navigation.navigate("StudentCapture", { sessionId, studentId: student.id }),
    [navigation, sessionId],
  );

  async function findStudent() {
    const student = await pickStudent({ sessionId, title: "Find a student", autoFocus: true });
    if (student !== null) openStudent(student);
  }

  if (session === undefined) return <UnavailableScreen subject="session" />;

  const { exam, students } = session;
  const hasStudents = students.length > 0;
  const pendingStudents = students.filter(({ progress }) => !isStudentDone(progress.status));

  return (
    <Screen testID="class-list-screen" ignoresBottomInset>
      <DetailHeader
        title={session.className}
        subtitle={`${exam.title} · ${formatCount(exam.pageCount, "page")}`}
        action={
          hasStudents && <IconButton icon="search" label="Find a student" onPress={findStudent} />
        }
      />
      <FlatList
        data={filter === "all" ? students : pendingStudents}
        keyExtractor={(student) => student.id}
        renderItem={({ item }) => (
          <StudentRow
            student={item}
            pageCount={exam.pageCount}
            onPress={openStudent}
            onToggleAbsence={toggleAbsence}
          />
        )}
        initialNumToRender={8}
        windowSize={9}
        contentContainerClassName="grow gap-2 px-5 pb-32"
        ListHeaderComponent={
          <View className="gap-3 pb-1">
            <SyncNotice />
            {session.isClosed && (
              <Notice
                tone="flagged"
                icon="lock"
                title="Session closed"
                message="New pages stay on this phone until the office reopens it."
              />
            )}
            <LowStorageNotice />
            <PendingShotsNotice shots={pendingShots} />
            {hasStudents && (
              <>
                <ClassSummary session={session} onOpenStudent={openStudent} />
                <SegmentedControl
                  label="Students to show"
                  options={[
                    { value: "all", label: `All ${students.length}` },
                    { value: "pending", label: `Pending ${pendingStudents.length}` },
                  ]}
                  value={filter}
                  onChange={setFilter}
                />
              </>
            )}
          </View>
        }
        ListEmptyComponent={
          hasStudents ? (
            <EmptyState
              icon="done-all"
              title="Nobody is pending"
              message="Every student is complete or absent."
            />
          ) : (
            <EmptyState
              icon="group-add"
              title="No students in this class yet"
              message="Ask the school office to add the roster."
            />
          )
        }
      />
      <ToastOutlet bottomInset={insets.bottom} />
    </Screen>
  );
}

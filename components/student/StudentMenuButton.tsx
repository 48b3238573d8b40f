import { useNavigation } from "@react-navigation/native";

import type { RootNavigation } from "@/app/routes";
import { useDialogs } from "@/components/modals/useDialogs";
import { IconButton } from "@/components/ui/IconButton";
import type { SessionView, StudentView } from "@/offline/views";
import { findLatestPage } from "@/utils/pageSlots";

import { useMovePages } from "./useMovePages";

export function StudentMenuButton({
  session,
  student,
}: {
  session: SessionView;
  student: StudentView;
}) {
  const sessionId = session.id;
  const navigation = useNavigation<RootNavigation>();
  const { pickPageNo, pickStudent, showMenu } = useDialogs();
  const { isMoving, moveBooklet } = useMovePages(sessionId, student);

  async function addExtraSheet() {
    const afterPageNo = await pickPageNo({
      title: "After which page?",
      subtitle: "An extra sheet does not count toward Complete.",
      pageCount: session.exam.pageCount,
      missingPageNos: student.progress.missingPageNos,
      suggestedPageNo: findLatestPage(student.pages)?.pageNo,
    });
    if (afterPageNo === null) return;
    navigation.navigate("Camera", {
      sessionId,
      studentId: student.id,
      intent: { kind: "extra", afterPageNo },
    });
  }

  async function findStudent() {
    const other = await pickStudent({
      sessionId,
      title: "Find a student",
      excludedStudentId: student.id,
      autoFocus: true,
    });
    if (other !== null) navigation.replace("StudentCapture", { sessionId, studentId: other.id });
  }

  function openMenu() {
    void showMenu({
      title: student.displayName,
      items: [
        {
          icon: "note-add",
          label: "Add an extra sheet",
          description: "A loose sheet, filed after a page you choose",
          onSelect: addExtraSheet,
        },
        {
          icon: "swap-horiz",
          label: "Move booklet to another student",
          description: "If these pages are someone else's work",
          isHidden: student.pages.length === 0,
          onSelect: moveBooklet,
        },
        {
          icon: "person-search",
          label: "Find a student",
          description: "By name or roster number",
          onSelect: findStudent,
        },
      ],
    });
  }

  return <IconButton icon="more-horiz" label="More actions" isBusy={isMoving} onPress={openMenu} />;
}

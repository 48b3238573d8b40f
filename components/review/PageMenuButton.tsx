import { useNavigation } from "@react-navigation/native";

import type { RootNavigation } from "@/app/routes";
import { useDialogs } from "@/components/modals/useDialogs";
import { useMovePages } from "@/components/student/useMovePages";
import { IconButton } from "@/components/ui/IconButton";
import type { PageView, StudentView } from "@/offline/views";
import { isExtraSheet } from "@/rules/status";
import { formatPageName } from "@/utils/pageText";

import type { PageCorrections } from "./usePageCorrections";

interface PageMenuButtonProps {
  student: StudentView;
  page: PageView;
  corrections: PageCorrections;
}

export function PageMenuButton({ student, page, corrections }: PageMenuButtonProps) {
  const { sessionId, studentId, pageNo } = page;
  const navigation = useNavigation<RootNavigation>();
  const { showMenu } = useDialogs();
  const { isMoving, movePage } = useMovePages(sessionId, student);

  function openMenu() {
    void showMenu({
      title: formatPageName(page),
      subtitle: student.displayName,
      items: [
        {
          icon: "crop",
          label: "Adjust corners",
          onSelect: () =>
            navigation.navigate("AdjustCorners", { sessionId, studentId, pageNo, pageId: page.id }),
        },
        { icon: "rotate-right", label: "Rotate", onSelect: () => corrections.rotatePage(page) },
        {
          icon: "pin",
          label: isExtraSheet(page) ? "File after another page" : "Change page number",
          onSelect: () => corrections.renumberPage(page),
        },
        { icon: "swap-horiz", label: "Move to another student", onSelect: () => movePage(page) },
        {
          icon: "note-add",
          label: "Add an extra sheet",
          onSelect: () =>
            navigation.navigate("Camera", {
              sessionId,
              studentId,
              intent: { kind: "extra", afterPageNo: pageNo },
            }),
        },
        {
          icon: "history",
          label: "Earlier versions",
          onSelect: () => navigation.navigate("EarlierVersions", { sessionId, studentId, pageNo }),
        },
        { icon: "archive", label: "Set aside", onSelect: () => corrections.setPageAside(page) },
      ],
    });
  }

  return (
    <IconButton
      icon="more-horiz"
      label="More actions"
      isBusy={corrections.isBusy || isMoving}
      onPress={openMenu}
    />
  );
}

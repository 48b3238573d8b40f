import { useNavigation } from "@react-navigation/native";

import type { RootNavigation } from "@/app/routes";
import { LowStorageNotice } from "@/components/LowStorageNotice";
import { PendingShotsNotice } from "@/components/PendingShotsNotice";
import { Notice } from "@/components/ui/Notice";
import { usePendingShots } from "@/contexts/AccountContext";
import type { StudentView } from "@/offline/views";
import { findLatestPage } from "@/utils/pageSlots";
import { formatPageName } from "@/utils/pageText";

/** Shows only the most urgent notice, so that a small phone keeps room for the page grid. */
export function StudentNotice({ sessionId, student }: { sessionId: string; student: StudentView }) {
  const navigation = useNavigation<RootNavigation>();
  const pendingShots = usePendingShots(sessionId);
  if (pendingShots.length > 0) return <PendingShotsNotice shots={pendingShots} />;

  const page = findLatestPage(student.pages);
  if (!page?.isUncropped) return <LowStorageNotice />;
  return (
    <Notice
      tone="flagged"
      icon="crop-free"
      title="Page edges not found"
      message={`${formatPageName(page)} · tap to set the corners`}
      onPress={() =>
        navigation.navigate("AdjustCorners", {
          sessionId,
          studentId: student.id,
          pageNo: page.pageNo,
          pageId: page.id,
        })
      }
    />
  );
}

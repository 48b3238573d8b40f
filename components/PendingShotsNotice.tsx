import { useNavigation } from "@react-navigation/native";

import type { RootNavigation } from "@/app/routes";
import { Notice } from "@/components/ui/Notice";
import { findSession, useAccountState } from "@/contexts/AccountContext";
import type { PendingShot } from "@/offline/views";
import { formatPendingShotCount } from "@/utils/studentText";

/** Links to the camera, which asks about a session's pending shots, oldest first. */
export function PendingShotsNotice({ shots }: { shots: PendingShot[] }) {
  const navigation = useNavigation<RootNavigation>();
  const session = useAccountState((state) =>
    shots.map((shot) => findSession(state, shot.sessionId)).find((found) => found !== undefined),
  );
  if (shots.length === 0) return null;

  const title = formatPendingShotCount(shots.length);
  const shot = shots.find(({ sessionId }) => sessionId === session?.id);
  if (session === undefined || shot === undefined) {
    return (
      <Notice
        tone="flagged"
        icon="help"
        title={title}
        message={`${shots[0].className} is no longer assigned to you. Ask the office to assign it again.`}
      />
    );
  }
  return (
    <Notice
      tone="flagged"
      icon="help"
      title={title}
      message={`Saved for ${session.className}`}
      onPress={() =>
        navigation.navigate("Camera", { sessionId: session.id, studentId: shot.facts.studentId })
      }
    />
  );
}

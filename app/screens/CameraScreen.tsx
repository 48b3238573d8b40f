import { CommonActions } from "@react-navigation/native";
import { useEffect } from "react";
import { useStore } from "zustand";

import type { RootScreenProps } from "@/app/routes";
import { PermissionExplanation } from "@/components/camera/PermissionExplanation";
import { StudentCamera } from "@/components/camera/StudentCamera";
import { useCameraPermission } from "@/components/camera/useCameraPermission";
import { useCaptureEngine } from "@/components/camera/useCaptureEngine";
import { DetailHeader } from "@/components/ui/DetailHeader";
import { Screen } from "@/components/ui/Screen";
import { UnavailableScreen } from "@/components/UnavailableScreen";
import { usePendingShots, useSession, useStudent } from "@/contexts/AccountContext";
import { useSessionPolling } from "@/contexts/useSessionPolling";

export function CameraScreen({ navigation, route }: RootScreenProps<"Camera">) {
  const { sessionId } = route.params;
  const engine = useCaptureEngine(route.params);
  const studentId = useStore(engine.workflow.store, (state) => state.studentId);
  const isFinished = useStore(engine.workflow.store, (state) => state.isFinished);
  const session = useSession(sessionId);
  const student = useStudent(sessionId, studentId);
  const pendingShot = usePendingShots(sessionId).at(0);
  const permission = useCameraPermission();
  useSessionPolling(sessionId);

  // Every way back, the system's gestures included, must lead to the student who is on screen now.
  useEffect(() => {
    const parentRoute = navigation.getState().routes.at(-2);
    if (parentRoute?.name !== "StudentCapture") return;
    navigation.dispatch({ ...CommonActions.setParams({ studentId }), source: parentRoute.key });
  }, [navigation, studentId]);

  useEffect(() => {
    if (isFinished) navigation.popTo("StudentCapture", { sessionId, studentId });
  }, [isFinished, navigation, sessionId, studentId]);

  if (!session) return <UnavailableScreen subject="session" />;
  if (!student) return <UnavailableScreen subject="student" />;

  // A shot that is already saved can be answered without the camera.
  if (permission === "denied" && !pendingShot) {
    return (
      <Screen testID="camera-screen">
        <DetailHeader title={student.displayName} />
        <PermissionExplanation />
      </Screen>
    );
  }

  return (
    <Screen testID="camera-screen">
      <StudentCamera
        engine={engine}
        session={session}
        student={student}
        pendingShot={pendingShot}
        hasPermission={permission === "granted"}
      />
    </Screen>
  );
}

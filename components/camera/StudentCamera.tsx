import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import type { RootNavigation } from "@/app/routes";
import type { CaptureEngine } from "@/capture/captureEngine";
import { CameraError } from "@/capture/stills";
import { Button } from "@/components/ui/Button";
import { useAccount, useAccountState } from "@/contexts/AccountContext";
import { useWakeLock } from "@/contexts/useWakeLock";
import type { PendingShot, SessionView, StudentView } from "@/offline/views";

import { CameraControls } from "./CameraControls";
import { CameraHeader } from "./CameraHeader";
import { CameraNotice } from "./CameraNotice";
import { CameraStage } from "./CameraStage";
import { CameraTools } from "./CameraTools";
import { FailureBanner } from "./FailureBanner";
import { HandsFreeOffer } from "./HandsFreeOffer";
import { PageStrip } from "./PageStrip";
import { useCameraActions } from "./useCameraActions";
import { useIsForeground } from "./useIsForeground";
import { WarningBanner } from "./WarningBanner";

interface StudentCameraProps {
  engine: CaptureEngine;
  session: SessionView;
  student: StudentView;
  pendingShot: PendingShot | undefined;
  hasPermission: boolean;
}

export function StudentCamera({
  engine,
  session,
  student,
  pendingShot,
  hasPermission,
}: StudentCameraProps) {
  const { loop, workflow } = engine;
  const navigation = useNavigation<RootNavigation>();
  const account = useAccount();
  const settings = useAccountState((state) => state.settings);
  const { intent, latestShot, notice, failure, isWriting, isFinished } = useStore(workflow.store);
  const isShooting = useStore(loop.store, (state) => state.pressCount > 0);
  const actions = useCameraActions(engine, session, student);
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const [isTorchOn, setIsTorchOn] = useState(false);

  const hasBanner = failure !== null || pendingShot !== undefined;
  const isPageIntent = intent.kind === "page";
  const isOffering = isPageIntent && !settings.wasHandsFreeOffered;
  // A camera that failed is unmounted, so that "Try again" starts it afresh.
  const isCameraOn =
    hasPermission && isFocused && isForeground && !(failure?.error instanceof CameraError);
  const isPaused = hasBanner || actions.isDialogOpen || isWriting || isFinished;

  useEffect(() => loop.setPaused(isPaused), [isPaused, loop]);
  useWakeLock(true);

  function setHandsFree(isHandsFree: boolean) {
    loop.resume();
    account
      .updateSettings({ isHandsFree, wasHandsFreeOffered: true })
      .catch((error: unknown) => workflow.reportFailure(error));
  }

  function pressShutter() {
    loop.pressShutter();
    if (isOffering) setHandsFree(false);
  }

  return (
    <>
      <CameraHeader
        student={student}
        pageCount={session.exam.pageCount}
        intent={intent}
        isTorchOn={isTorchOn}
        onToggleTorch={() => setIsTorchOn(!isTorchOn)}
        onFindStudent={actions.findStudent}
      />
      <CameraStage
        engine={engine}
        isCameraOn={isCameraOn}
        isTorchOn={isTorchOn}
        pendingShot={pendingShot}
      >
        {!hasBanner && (
          <>
            <CameraNotice
              notice={notice}
              session={session}
              hasFiledShot={latestShot !== null}
              onOpenHandBack={() => navigation.popTo("HandBack", { sessionId: session.id })}
            />
            {isOffering && <HandsFreeOffer onAnswer={setHandsFree} />}
            {isPageIntent && !isOffering && (
              <CameraTools
                latestShot={latestShot}
                onUndo={(shot) => workflow.undoShot(shot)}
                onOpenMenu={actions.openMenu}
              />
            )}
            {intent.kind === "extra" && (
              <Button
                isCompact
                variant="secondary"
                label="Cancel extra sheet"
                className="self-center"
                onPress={() => workflow.cancelIntent()}
              />
            )}
          </>
        )}
      </CameraStage>
      {/* The height is fixed, so the preview keeps its size while a banner replaces the controls. */}
      <View className="h-[164px]">
        {!hasBanner && (
          <>
            <PageStrip
              student={student}
              pageCount={session.exam.pageCount}
              latestPageNo={
                latestShot?.filing.studentId === student.id ? latestShot.filing.pageNo : 0
              }
            />
            <CameraControls
              isHandsFree={isPageIntent && settings.isHandsFree}
              isShooting={isShooting || isFinished}
              hasSideControls={isPageIntent}
              onToggleHandsFree={() => setHandsFree(!settings.isHandsFree)}
              onShutter={pressShutter}
              onNextStudent={actions.goToNextStudent}
            />
          </>
        )}
      </View>
      {failure && (
        <FailureBanner error={failure.error} onDismiss={() => workflow.dismissFailure()} />
      )}
      {!failure && pendingShot && (
        <WarningBanner
          key={pendingShot.id}
          workflow={workflow}
          shot={pendingShot}
          session={session}
          currentStudentId={student.id}
        />
      )}
    </>
  );
}

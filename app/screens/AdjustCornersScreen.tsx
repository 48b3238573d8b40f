import { useCallback, useState } from "react";
import { View } from "react-native";

import type { RootScreenProps } from "@/app/routes";
import { useOperation } from "@/components/modals/useOperation";
import { CornerEditor } from "@/components/review/CornerEditor";
import { LoadFailure } from "@/components/review/LoadFailure";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { DetailHeader } from "@/components/ui/DetailHeader";
import { LoadingState } from "@/components/ui/LoadingState";
import { Screen } from "@/components/ui/Screen";
import { useAccount, useStudent } from "@/contexts/AccountContext";
import { useAnnouncement } from "@/contexts/useAnnouncement";
import { useAsyncValue } from "@/contexts/useAsyncValue";
import type { SourcePhoto } from "@/offline/views";
import { isValidCrop, moveCorner } from "@/utils/cropCorners";
import { createFrameGeometry } from "@/vision/pageGeometry";
import type { Quad } from "@/vision/types";

const INVALID_CROP_TEXT = "That is not a page outline.";

export function AdjustCornersScreen({ navigation, route }: RootScreenProps<"AdjustCorners">) {
  const { sessionId, studentId, pageNo, pageId } = route.params;
  const { images, corrections } = useAccount();
  const student = useStudent(sessionId, studentId);
  const photo = useAsyncValue(
    useCallback(
      () => images.loadSourcePhoto({ id: pageId, sessionId }),
      [images, pageId, sessionId],
    ),
  );

  async function saveCorners(corners: Quad) {
    const croppedPageId = await corrections.cropPage({ id: pageId, sessionId }, corners);
    if (navigation.isFocused())
      navigation.popTo("PageReview", { sessionId, studentId, pageNo, pageId: croppedPageId });
  }

  return (
    <Screen testID="adjust-corners-screen">
      <DetailHeader
        title="Adjust corners"
        subtitle={student && `${student.displayName} · page ${pageNo}`}
      />
      {photo.status === "loading" && <LoadingState message="Opening the photo…" />}
      {photo.status === "failed" && <LoadFailure error={photo.error} onRetry={photo.reload} />}
      {photo.status === "loaded" && <CropForm photo={photo.value} onSave={saveCorners} />}
    </Screen>
  );
}

function CropForm({ photo, onSave }: { photo: SourcePhoto; onSave(corners: Quad): Promise<void> }) {
  const [initialCorners] = useState(() => photo.corners ?? createFrameGeometry(photo).corners);
  const [corners, setCorners] = useState(initialCorners);
  const { isBusy, runOperation } = useOperation();
  const isValid = isValidCrop(corners, photo);
  const isUnchanged = corners === initialCorners;
  useAnnouncement(isValid ? null : INVALID_CROP_TEXT);

  return (
    <>
      <CornerEditor
        photo={photo}
        corners={corners}
        isValid={isValid}
        onMoveCorner={(index, offset) =>
          setCorners((current) => moveCorner(current, index, offset, photo))
        }
      />
      <AppText size="sm" color={isValid ? "muted" : "failed-text"} className="px-5 text-center">
        {isValid ? "Drag each dot to a corner." : INVALID_CROP_TEXT}
      </AppText>
      <View className="flex-row gap-2 px-5 pb-4 pt-3">
        <Button
          label="Reset"
          variant="secondary"
          isDisabled={isUnchanged || isBusy}
          onPress={() => setCorners(initialCorners)}
        />
        <Button
          label="Save"
          className="flex-1"
          isBusy={isBusy}
          isDisabled={isUnchanged || !isValid}
          onPress={() => runOperation(() => onSave(corners))}
        />
      </View>
    </>
  );
}

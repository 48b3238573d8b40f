import { CameraError } from "@/capture/stills";
import { describeOperationError, type ErrorText } from "@/utils/errorText";
import { UnreadablePhotoError } from "@/vision/types";

import { Banner } from "./Banner";

function describeFailure(error: unknown): ErrorText {
  if (error instanceof CameraError) {
    return {
      title: "The camera did not respond",
      message: "No photo was taken. Close any other app that uses the camera, then try again.",
    };
  }
  if (error instanceof UnreadablePhotoError) {
    return {
      title: "That photo could not be read",
      message: "It was not saved. Please take it again.",
    };
  }
  return describeOperationError(error);
}

export function FailureBanner({ error, onDismiss }: { error: unknown; onDismiss(): void }) {
  return (
    <Banner
      icon="error"
      {...describeFailure(error)}
      choices={[{ label: "Try again", onPress: onDismiss }]}
    />
  );
}

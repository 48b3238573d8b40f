import * as BackgroundTask from "expo-background-task";
import * as TaskManager from "expo-task-manager";

const TASK_NAME = "upload-pages";
/** The shortest interval that Android allows. The default is 12 hours or more. */
const INTERVAL_MINUTES = 15;

/** Call this at module scope: on Android, a background launch mounts no screen. */
export function defineUploadTask(uploadPages: () => Promise<void>): void {
  TaskManager.defineTask(TASK_NAME, async () => {
    try {
      await uploadPages();
      return BackgroundTask.BackgroundTaskResult.Success;
    } catch (error) {
      console.warn(`Background task "${TASK_NAME}" failed`, error);
      return BackgroundTask.BackgroundTaskResult.Failed;
    }
  });

  // The foreground queue does not depend on this registration.
  BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES }).catch(
    (error: unknown) => console.warn(`Failed to register background task "${TASK_NAME}"`, error),
  );
}

import * as Haptics from "expo-haptics";

import type { HapticPattern } from "@/contexts/appPorts";

// One pulse for a page, two for a student and three for a problem.
const PLAYERS: Record<HapticPattern, () => Promise<void>> = {
  tap: () => Haptics.selectionAsync(),
  page_done: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  student_done: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  problem: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function playHaptic(pattern: HapticPattern): void {
  PLAYERS[pattern]().catch((error: unknown) => console.warn(`Haptic "${pattern}" failed`, error));
}

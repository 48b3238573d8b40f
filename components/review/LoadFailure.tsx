import { ScrollView } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { useAnnouncement } from "@/contexts/useAnnouncement";
import { describeLoadError } from "@/utils/errorText";

export function LoadFailure({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const { title, message } = describeLoadError(error);
  useAnnouncement(title);
  return (
    <ScrollView contentContainerClassName="grow items-center justify-center gap-2 p-5">
      <Icon name="cloud-off" size={48} color="muted" />
      <AppText size="lg" font="semibold" className="text-center">
        {title}
      </AppText>
      <AppText size="sm" color="muted" className="text-center">
        {message}
      </AppText>
      <Button label="Try again" variant="secondary" isCompact className="mt-2" onPress={onRetry} />
    </ScrollView>
  );
}

import { ScrollView } from "react-native";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { useAnnouncement } from "@/contexts/useAnnouncement";

interface RecoveryScreenProps {
  title: string;
  message: string;
  onRetry(): void;
}

export function RecoveryScreen({ title, message, onRetry }: RecoveryScreenProps) {
  useAnnouncement(`${title}. ${message}`);
  return (
    <Screen testID="recovery-screen">
      <ScrollView contentContainerClassName="grow px-5">
        <EmptyState icon="verified-user" title={title} message={message}>
          <Button label="Try again" onPress={onRetry} />
        </EmptyState>
      </ScrollView>
    </Screen>
  );
}

import { ScrollView } from "react-native";

import { useDialogs } from "@/components/modals/useDialogs";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { usePorts } from "@/contexts/PortsContext";

export function PermissionExplanation() {
  const ports = usePorts();
  const { showError } = useDialogs();
  return (
    <ScrollView contentContainerClassName="grow px-5">
      <EmptyState
        icon="no-photography"
        title="Sheaf needs the camera"
        message="Camera access is switched off. Sheaf uses it only to photograph answer sheets. Allow it in settings, then come back."
      >
        <Button
          label="Open settings"
          icon="settings"
          onPress={() => ports.openSystemSettings().catch(showError)}
        />
      </EmptyState>
    </ScrollView>
  );
}

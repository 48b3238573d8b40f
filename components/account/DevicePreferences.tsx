import { useOperation } from "@/components/modals/useOperation";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { ToggleRow } from "@/components/ui/ToggleRow";
import { useClientState, usePorts } from "@/contexts/PortsContext";
import type { DeviceSettings } from "@/offline/types";

const APPEARANCE_OPTIONS: { value: DeviceSettings["appearance"]; label: string }[] = [
  { value: "system", label: "System" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
];

export function DevicePreferences() {
  const { client } = usePorts();
  const settings = useClientState((state) => state.deviceSettings);
  const { runOperation } = useOperation();

  function updateSettings(changes: Partial<DeviceSettings>) {
    void runOperation(() => client.updateDeviceSettings(changes));
  }

  return (
    <>
      <Card className="px-2 pb-2 pt-3">
        <AppText font="semibold" className="px-2 pb-1">
          Appearance
        </AppText>
        <SegmentedControl
          label="Appearance"
          options={APPEARANCE_OPTIONS}
          value={settings.appearance}
          onChange={(appearance) => updateSettings({ appearance })}
        />
      </Card>
      <ToggleRow
        label="Haptics"
        description="A buzz for presses, pages and warnings"
        isOn={settings.isHapticsEnabled}
        onChange={(isHapticsEnabled) => updateSettings({ isHapticsEnabled })}
      />
    </>
  );
}

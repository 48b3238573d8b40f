import { Notice } from "@/components/ui/Notice";
import { useAccountState } from "@/contexts/AccountContext";

export function LowStorageNotice() {
  const isStorageLow = useAccountState((state) => state.isStorageLow);
  if (!isStorageLow) return null;
  return (
    <Notice
      tone="flagged"
      icon="sd-card-alert"
      title="This phone is nearly full"
      message="Free some space before you capture more."
    />
  );
}

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { LoadingState } from "@/components/ui/LoadingState";
import { useAccount, useAccountState } from "@/contexts/AccountContext";

/** Explains an empty list: nothing is assigned, or the first sync is running or has failed. */
export function NoSessions() {
  const account = useAccount();
  const hasSynced = useAccountState((state) => state.sessions !== null);
  const isRefreshing = useAccountState((state) => state.isRefreshing);
  const syncError = useAccountState((state) => (state.isOnline ? state.syncError : "unreachable"));

  if (hasSynced) {
    return (
      <EmptyState
        icon="event-note"
        title="No exams assigned to you yet."
        message="Your classes appear here as soon as the school office assigns them."
      />
    );
  }
  if (syncError === null) return <LoadingState message="Loading your classes…" />;

  const isUnreachable = syncError === "unreachable";
  return (
    <EmptyState
      icon={isUnreachable ? "wifi-off" : "cloud-off"}
      title={isUnreachable ? "No connection" : "Your classes could not be loaded"}
      message={
        isUnreachable
          ? "Connect once to load your classes. After that, Sheaf works offline."
          : "The school's server has a problem. Please try again in a moment."
      }
    >
      <Button
        label="Try again"
        isBusy={isRefreshing}
        onPress={() => void account.refreshSessions()}
      />
    </EmptyState>
  );
}

import { useCallback } from "react";
import { ScrollView } from "react-native";

import type { RootScreenProps } from "@/app/routes";
import { LoadFailure } from "@/components/review/LoadFailure";
import { VersionBrowser } from "@/components/review/VersionBrowser";
import { DetailHeader } from "@/components/ui/DetailHeader";
import { EmptyState } from "@/components/ui/EmptyState";
import { LoadingState } from "@/components/ui/LoadingState";
import { Screen } from "@/components/ui/Screen";
import { useAccount, useAccountState, useStudent } from "@/contexts/AccountContext";
import { useSetToast } from "@/contexts/ToastContext";
import { useAsyncValue } from "@/contexts/useAsyncValue";
import type { EarlierVersion } from "@/offline/views";

export function EarlierVersionsScreen({ navigation, route }: RootScreenProps<"EarlierVersions">) {
  const { sessionId, studentId, pageNo } = route.params;
  const { corrections } = useAccount();
  const student = useStudent(sessionId, studentId);
  const setToast = useSetToast();
  const versions = useAsyncValue(
    useCallback(
      () => corrections.listEarlierVersions({ sessionId, studentId }, pageNo),
      [corrections, sessionId, studentId, pageNo],
    ),
  );

  async function restoreVersion(version: EarlierVersion) {
    const pageId = await corrections.restoreVersion(version);
    setToast({ message: "Earlier version restored" });
    if (navigation.isFocused())
      navigation.popTo("PageReview", { sessionId, studentId, pageNo, pageId });
  }

  return (
    <Screen testID="earlier-versions-screen">
      <DetailHeader
        title="Earlier versions"
        subtitle={student && `${student.displayName} · page ${pageNo}`}
      />
      {versions.status === "loading" && <LoadingState message="Looking for earlier versions…" />}
      {versions.status === "failed" && (
        <LoadFailure error={versions.error} onRetry={versions.reload} />
      )}
      {versions.status === "loaded" &&
        (versions.value.length > 0 ? (
          <VersionBrowser versions={versions.value} onRestore={restoreVersion} />
        ) : (
          <NoVersions />
        ))}
    </Screen>
  );
}

function NoVersions() {
  const isOnline = useAccountState((state) => state.isOnline);
  return (
    <ScrollView contentContainerClassName="grow px-5">
      <EmptyState
        icon="history"
        title={isOnline ? "No earlier versions" : "No earlier versions on this phone"}
        message={
          isOnline
            ? "When you retake this page or set it aside, the earlier picture is kept here."
            : "Connect to see the ones that your school keeps."
        }
      />
    </ScrollView>
  );
}

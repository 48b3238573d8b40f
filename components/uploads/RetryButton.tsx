import { useOperation } from "@/components/modals/useOperation";
import { Button, type ButtonVariant } from "@/components/ui/Button";
import { useAccount } from "@/contexts/AccountContext";
import type { JobView } from "@/offline/views";

interface RetryButtonProps {
  jobs: JobView[];
  label: string;
  accessibilityLabel?: string;
  variant?: ButtonVariant;
}

export function RetryButton({ jobs, ...buttonProps }: RetryButtonProps) {
  const account = useAccount();
  const { isBusy, runOperation } = useOperation();
  return (
    <Button
      {...buttonProps}
      isCompact
      isDisabled={isBusy}
      onPress={() => runOperation(() => account.retryJobs(jobs.map((job) => job.id)))}
    />
  );
}

import { useDialogs } from "@/components/modals/useDialogs";
import { useOperation } from "@/components/modals/useOperation";
import { useAccount } from "@/contexts/AccountContext";
import { usePorts } from "@/contexts/PortsContext";
import { describeUnsentWork } from "@/utils/uploadText";

/** Both actions warn first if anything is unsent, and call `onFinishUploads` if the user stays. */
export function useSignOut(onFinishUploads: () => void) {
  const { client } = usePorts();
  const { store } = useAccount();
  const { showDialog } = useDialogs();
  const { isBusy, runOperation } = useOperation();

  async function confirmSignOut(): Promise<boolean> {
    const title = describeUnsentWork(store.getState().queue);
    if (title === null) return true;

    const choice = await showDialog({
      icon: "cloud-upload",
      title,
      message: "Your work stays on this phone, and is sent when you next sign in here.",
      actions: [
        { label: "Finish uploads first", value: "finish" },
        { label: "Sign out anyway", value: "sign_out" },
      ],
    });
    if (choice === "finish") onFinishUploads();
    return choice === "sign_out";
  }

  async function signOut() {
    if (await confirmSignOut()) await runOperation(() => client.signOut());
  }

  async function switchAccount() {
    if (!(await confirmSignOut())) return;
    await runOperation(async () => {
      await client.signOut();
      await client.signIn();
    });
  }

  return { isSigningOut: isBusy, signOut, switchAccount };
}

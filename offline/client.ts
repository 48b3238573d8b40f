import { createStore } from "zustand/vanilla";

import type { Credentials } from "@/contract/auth";

import { type AccountHandle, openAccount } from "./account";
import type { DeviceContext } from "./accountContext";
import { ignoreError, Mutex } from "./async";
import { deleteCredentials, loadCredentials, saveCredentials } from "./auth/credentialStore";
import { beginSignIn, classifySignInError, completeSignIn } from "./auth/signInFlow";
import { createDeviceStatusStore, trackDeviceStatus, waitForNetworkState } from "./deviceStatus";
import type { OfflinePorts, Unsubscribe } from "./ports";
import { Database } from "./storage/database";
import { loadDeviceSettings, saveDeviceSettings } from "./storage/deviceRepository";
import { FileBackups } from "./storage/fileBackups";
import { StorageCleaner } from "./storage/storageCleaner";
import {
  type AuthState,
  type ClientState,
  type DeviceSettings,
  OperationError,
  type SheafClient,
  type SignInError,
} from "./types";

const DEFAULT_DEVICE_SETTINGS: DeviceSettings = { appearance: "system", isHapticsEnabled: true };
/** The clean-up lists every file, so it waits until the first screen is drawn. */
const CLEANUP_DELAY_MS = 2_000;

export function createSheafClient(ports: OfflinePorts): SheafClient {
  const store = createStore<ClientState>(() => ({
    auth: { status: "loading" },
    deviceSettings: DEFAULT_DEVICE_SETTINGS,
  }));
  const status = createDeviceStatusStore();
  /** Serialises every transition between accounts. */
  const authLock = new Mutex();
  let device: DeviceContext | null = null;
  let current: (AccountHandle & { credentials: Credentials }) | null = null;
  let subscriptions: Unsubscribe[] | null = null;
  let cancelCleanup: (() => void) | null = null;

  const getAuth = () => store.getState().auth;
  const setAuth = (auth: AuthState) => store.setState({ auth });
  const setSignedOut = (error: SignInError | null, isSigningIn = false) =>
    setAuth({ status: "signed_out", isSigningIn, error });

  async function openDevice(): Promise<DeviceContext> {
    if (!device) {
      const database = new Database(await ports.openDatabase());
      const writeLock = new Mutex();
      const cleaner = new StorageCleaner(ports, database, writeLock);
      const backups = new FileBackups(ports, database);
      device = { ports, database, writeLock, renderLock: new Mutex(), cleaner, backups, status };
    }
    return device;
  }

  function startClient(): Promise<void> {
    return authLock.runExclusive(async () => {
      if (getAuth().status === "signed_in" || getAuth().status === "signed_out") return;
      subscriptions ??= subscribeToSystem();
      try {
        const { database, backups } = await openDevice();
        await database.migrateSchema();
        await backups.restoreDamagedFiles();
        const settings = await loadDeviceSettings(database);
        store.setState({ deviceSettings: { ...DEFAULT_DEVICE_SETTINGS, ...settings } });
        await ports.clearImageCaches().catch(ignoreError);

        const credentials = await loadCredentials(database, ports.secrets);
        if (credentials) await activateAccount(credentials);
        else setSignedOut(null);
        scheduleCleanup();
      } catch {
        setAuth({ status: "storage_error" });
      }
    });
  }

  function subscribeToSystem(): Unsubscribe[] {
    return [
      ...trackDeviceStatus(ports, status),
      ports.signInBrowser.subscribeToRedirects((url) => void handleRedirect(url)),
      status.subscribe(({ isForeground }, previous) => {
        if (!isForeground || previous.isForeground) return;
        // A background launch on a locked phone may have been unable to read the keychain.
        if (getAuth().status === "storage_error") void startClient();
        else scheduleCleanup();
      }),
    ];
  }

  function scheduleCleanup(): void {
    cancelCleanup?.();
    cancelCleanup = ports.clock.startTimer(() => void cleanStorage(), CLEANUP_DELAY_MS);
  }

  async function cleanStorage(): Promise<void> {
    if (getAuth().status === "storage_error") return;
    await device?.backups.runMaintenance();
    await device?.cleaner.cleanStorage().catch(ignoreError);
  }

  async function activateAccount(credentials: Credentials): Promise<void> {
    const handle = await openAccount(
      await openDevice(),
      credentials,
      () => void endSignIn(credentials, "expired"),
    );
    current = { ...handle, credentials };
    setAuth({ status: "signed_in", account: handle.account });
  }

  function deactivateAccount(): void {
    setAuth({ status: "loading" });
    current?.closeAccount();
    current = null;
  }

  /** Does nothing if `credentials` are no longer current, so a late 401 cannot affect another user. */
  function endSignIn(credentials: Credentials, error: SignInError | null): Promise<void> {
    return authLock.runExclusive(async () => {
      if (current?.credentials !== credentials) return;
      deactivateAccount();
      // Not awaited: signing out must work offline.
      if (error === null) ports.api.revokeToken({ token: credentials.token }).catch(ignoreError);

      const { cleaner, database, writeLock } = await openDevice();
      try {
        await deleteCredentials(database, ports.secrets);
      } catch {
        setAuth({ status: "storage_error" });
        return;
      }
      await writeLock.runExclusive(() => cleaner.clearDownloads()).catch(ignoreError);
      await ports.clearImageCaches().catch(ignoreError);
      setSignedOut(error);
    });
  }

  function handleRedirect(url: string): Promise<void> {
    return authLock.runExclusive(async () => {
      const previousAuth = getAuth();
      if (previousAuth.status !== "signed_out") return;
      setSignedOut(previousAuth.error, true);
      try {
        const credentials = await completeSignIn(ports, url);
        if (!credentials) return setSignedOut(previousAuth.error);
        await saveCredentials((await openDevice()).database, ports.secrets, credentials);
        await activateAccount(credentials);
      } catch (error) {
        setSignedOut(classifySignInError(error));
      }
    });
  }

  async function signIn(): Promise<void> {
    const auth = getAuth();
    if (auth.status !== "signed_out" || auth.isSigningIn) return;
    if (status.getState().isOnline === false) return setSignedOut("no_connection");

    setSignedOut(null, true);
    let failure: SignInError | null = null;
    try {
      const redirectUrl = await ports.signInBrowser.openSignInPage(await beginSignIn(ports));
      if (redirectUrl !== null) return await handleRedirect(redirectUrl);
    } catch (error) {
      failure = classifySignInError(error);
    }
    // Android may report a dismissal although the redirect arrives as a deep link.
    await authLock.runExclusive(async () => {
      const latestAuth = getAuth();
      if (latestAuth.status === "signed_out" && latestAuth.isSigningIn) setSignedOut(failure);
    });
  }

  return {
    store,
    start: startClient,
    signIn,

    async signOut() {
      if (current) await endSignIn(current.credentials, null);
    },

    updateDeviceSettings: (changes) =>
      authLock.runExclusive(async () => {
        const deviceSettings = { ...store.getState().deviceSettings, ...changes };
        try {
          await saveDeviceSettings((await openDevice()).database, deviceSettings);
        } catch (cause) {
          throw new OperationError("storage_failed", "Cannot save the device settings", { cause });
        }
        store.setState({ deviceSettings });
      }),

    async drainQueue() {
      await startClient();
      await waitForNetworkState(status);
      await current?.drainQueue();
      await cleanStorage();
    },

    stop: () =>
      authLock.runExclusive(async () => {
        for (const unsubscribe of subscriptions ?? []) unsubscribe();
        subscriptions = null;
        cancelCleanup?.();
        deactivateAccount();
        // Waits for a write in progress.
        await device?.writeLock.runExclusive(async () => {});
      }),
  };
}

import { describe, expect, vi } from "vitest";

import { DEMO_USERS } from "@/dev/demo/demoSchool";
import { nodeCrypto } from "@/dev/standins/phone/nodeCrypto";
import { createRefusal } from "@/dev/standins/standInApi";
import { computeCodeChallenge } from "@/offline/auth/signInFlow";

import { flushMicrotasks, NETWORK_ERROR, test, type TestPhone } from "./phoneTest";

/** The browser reports a dismissal. Returns a function that delivers its redirect as a deep link. */
async function dismissBrowser(phone: TestPhone) {
  const { signInBrowser } = phone;
  const { openSignInPage } = signInBrowser;
  const subscribe = vi.spyOn(signInBrowser, "subscribeToRedirects");
  const openPage = vi.spyOn(signInBrowser, "openSignInPage").mockResolvedValue(null);
  await phone.signIn();
  const redirectUrl = (await openSignInPage(openPage.mock.lastCall![0]))!;
  return async (editUrl = (url: string) => url) => {
    subscribe.mock.lastCall![0](editUrl(redirectUrl));
    await flushMicrotasks();
  };
}

describe("sign-in", () => {
  test("computes the code challenge of RFC 7636, appendix B", async () => {
    const codeVerifier = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk";
    expect(await computeCodeChallenge(nodeCrypto, codeVerifier)).toBe(
      "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM",
    );
  });

  test("loads the teacher's sessions", ({ phone }) => {
    const classNames = phone.state.sessions!.map(({ className }) => className);
    expect(classNames).toEqual(["Class 7B", "Class 7A", "Class 9C"]);
  });

  test("refuses an account that is not a teacher's", async ({ phone }) => {
    await phone.signIn(DEMO_USERS.administrator.email);
    expect(phone.auth).toEqual({
      status: "signed_out",
      isSigningIn: false,
      error: "account_not_recognised",
    });
  });

  test("reports no connection without opening the browser", async ({ phone }) => {
    const openPage = vi.spyOn(phone.signInBrowser, "openSignInPage");
    await phone.setOnline(false);
    await phone.signIn();
    expect(phone.auth).toMatchObject({ error: "no_connection" });
    expect(openPage).not.toHaveBeenCalled();
  });

  test.for([
    [NETWORK_ERROR, "no_connection"],
    [createRefusal("unavailable"), "no_connection"],
    [createRefusal("invalid_grant"), "expired"],
  ])("reports a failed exchange (%s) as %s", async ([failure, error], { phone }) => {
    vi.spyOn(phone.api, "exchangeGrant").mockRejectedValue(failure);
    await phone.signIn();
    expect(phone.auth).toEqual({ status: "signed_out", isSigningIn: false, error });
  });

  test("shows no error when the browser is dismissed", async ({ school }) => {
    const phone = school.addPhone();
    await dismissBrowser(phone);
    expect(phone.auth).toEqual({ status: "signed_out", isSigningIn: false, error: null });
  });

  test("completes from a deep link after the app was killed", async ({ school }) => {
    const phone = school.addPhone();
    const deliverRedirect = await dismissBrowser(phone);
    await phone.restartApp();
    await deliverRedirect();
    expect(phone.account.user.id).toBe(DEMO_USERS.teacher.id);
  });

  test("ignores a deep link with another state", async ({ school }) => {
    const phone = school.addPhone();
    const deliverRedirect = await dismissBrowser(phone);
    await deliverRedirect((url) => url.replace("state=", "state=0"));
    expect(phone.auth).toEqual({ status: "signed_out", isSigningIn: false, error: null });
  });

  test("ignores a used redirect that is delivered again after sign-out", async ({ school }) => {
    const phone = school.addPhone();
    const deliverRedirect = await dismissBrowser(phone);
    await deliverRedirect();
    await phone.client.signOut();
    await deliverRedirect();
    expect(phone.auth.status).toBe("signed_out");
  });
});

describe("launch", () => {
  test("restores the account and its sessions offline", async ({ phone }) => {
    const { sessions, lastSyncedAt } = phone.state;
    await phone.setOnline(false);
    await phone.restartApp();
    expect(phone.state).toMatchObject({ sessions, lastSyncedAt, isOnline: false });
  });

  test("does not trust a token that survived a reinstall", async ({ school, phone }) => {
    const reinstalled = school.addPhone();
    for (const [key, value] of phone.hardware.secrets.contents) {
      await reinstalled.hardware.secrets.setSecret(key, value);
    }
    await reinstalled.client.start();
    expect(reinstalled.auth.status).toBe("signed_out");
  });

  test("opens one account for concurrent calls of start", async ({ phone }) => {
    phone.launchApp();
    const firstAccount = phone.client.start().then(() => phone.account);
    await phone.client.start();
    expect(await firstAccount).toBe(phone.account);
  });

  test("starts again after stop", async ({ phone }) => {
    await phone.client.stop();
    await phone.client.start();
    await phone.capturePage(1);
    expect(phone.jobs).toMatchObject([{ state: "done" }]);
  });
});

describe("sign-out", () => {
  test("clears the store and the caches before Sign-in shows", async ({ phone, otherPhone }) => {
    const page = await otherPhone.capturePage(1);
    const clearImageCaches = vi.fn(async () => {});
    await phone.restartApp({ wrapPorts: (ports) => ({ ...ports, clearImageCaches }) });
    const { store, images } = phone.account;
    await images.loadImageUri(page, "thumbnail");
    clearImageCaches.mockClear();

    let observed;
    phone.client.store.subscribe(({ auth }) => {
      if (auth.status !== "signed_out") return;
      observed = {
        sessions: store.getState().sessions,
        cachedFileCount: phone.hardware.cacheFiles.contents.size,
        clearCount: clearImageCaches.mock.calls.length,
      };
    });
    await phone.client.signOut();

    expect(observed).toEqual({ sessions: null, cachedFileCount: 0, clearCount: 1 });
  });

  test("revokes the token", async ({ phone, school }) => {
    await phone.capturePage(1);
    const [{ token }] = phone.uploadPage.mock.lastCall!;
    await phone.client.signOut();
    await expect(school.api.listSessions({ token }, [])).rejects.toMatchObject({
      kind: "unauthenticated",
    });
  });

  test("lasts although the disk was full", async ({ phone }) => {
    vi.spyOn(phone.api, "revokeToken").mockRejectedValue(NETWORK_ERROR);
    phone.hardware.disk.freeBytes = 0;
    await phone.client.signOut();
    await phone.restartApp();
    expect(phone.auth).toMatchObject({ status: "signed_out", error: null });
  });

  test("is not caused by a late 401 for the previous account", async ({ phone }) => {
    const heldUploads = phone.holdUploads();
    await phone.capturePage(1);
    await phone.signIn(DEMO_USERS.secondTeacher.email);
    await heldUploads[0](createRefusal("unauthenticated"));
    expect(phone.auth.status).toBe("signed_in");
  });
});

describe("settings", () => {
  test("of the phone persist for every account", async ({ phone }) => {
    await phone.client.updateDeviceSettings({ appearance: "dark" });
    await phone.signIn(DEMO_USERS.secondTeacher.email);
    await phone.restartApp();
    expect(phone.client.store.getState().deviceSettings).toEqual({
      appearance: "dark",
      isHapticsEnabled: true,
    });
  });

  test("of an account persist for that account only", async ({ phone }) => {
    await phone.account.updateSettings({ isHandsFree: true });
    await phone.signIn(DEMO_USERS.secondTeacher.email);
    expect(phone.state.settings.isHandsFree).toBe(false);
    await phone.signIn();
    expect(phone.state.settings.isHandsFree).toBe(true);
  });
});

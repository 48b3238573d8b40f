import { APP_REDIRECT_URI } from "@/contract/auth";
import { DEMO_USERS } from "@/dev/demo/demoSchool";
import type { SignInBrowser } from "@/offline/ports";

export interface StandInSignInBrowser extends SignInBrowser {
  /** Chooses who signs in next. Any address that is not a demo teacher's is refused. */
  setEmail(email: string): void;
}

/** Signs in at once, without a page or a code. Its grants are for `createStandInApi`. */
export function createStandInSignInBrowser(
  initialEmail = DEMO_USERS.teacher.email,
): StandInSignInBrowser {
  let email = initialEmail;
  return {
    redirectUri: APP_REDIRECT_URI,
    setEmail(nextEmail) {
      email = nextEmail.trim().toLowerCase();
    },
    async openSignInPage({ redirect_uri, state }) {
      const user = Object.values(DEMO_USERS).find((candidate) => candidate.email === email);
      const outcome = user?.isTeacher ? `grant=${user.id}` : "error=account_not_recognised";
      return `${redirect_uri}?state=${state}&${outcome}`;
    },
    subscribeToRedirects: () => () => {},
  };
}

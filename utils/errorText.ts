import { OperationError, type SignInError } from "@/offline/types";

export interface ErrorText {
  title: string;
  message: string;
}

const OPERATION_ERROR_TEXTS: Record<OperationError["reason"], ErrorText> = {
  storage_full: {
    title: "This phone is full",
    message: "That was not saved. Free some space, then try again.",
  },
  storage_failed: {
    title: "That could not be saved",
    message: "Nothing has changed, and your pages are safe. Please try again.",
  },
  no_connection: {
    title: "No connection",
    message: "This page is kept by your school, not on this phone. Connect, then try again.",
  },
  page_changed: {
    title: "This page has changed",
    message: "It was replaced or moved in the meantime. Check it, then try again.",
  },
};

const UNEXPECTED_ERROR_TEXT: ErrorText = {
  title: "That did not work",
  message: "Your pages are safe. Please try again.",
};

export const SIGN_IN_ERROR_TEXTS: Record<SignInError, ErrorText> = {
  account_not_recognised: {
    title: "Account not recognised",
    message:
      "Use your teacher account, or ask the office to set it up or switch it back on. Any pages on this phone are safe.",
  },
  no_connection: { title: "No connection", message: "Check the wifi, then try again." },
  expired: {
    title: "Please sign in again",
    message: "Your sign-in has expired. Any pages on this phone are safe.",
  },
  storage: {
    title: "Sign-in could not be saved",
    message: "Check that this phone has some free space, then try again.",
  },
};

export function describeOperationError(error: unknown): ErrorText {
  return error instanceof OperationError
    ? OPERATION_ERROR_TEXTS[error.reason]
    : UNEXPECTED_ERROR_TEXT;
}

export function describeLoadError(error: unknown): ErrorText {
  const isOffline = error instanceof OperationError && error.reason === "no_connection";
  return isOffline
    ? OPERATION_ERROR_TEXTS.no_connection
    : { title: "This picture could not be opened", message: "Try again, or retake the page." };
}

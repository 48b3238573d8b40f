import { type Context, useContext } from "react";

/** Throws if the calling component is rendered outside `providerName`. */
export function useRequiredContext<Value>(
  context: Context<Value | null>,
  providerName: string,
): Value {
  const value = useContext(context);
  if (value === null) throw new Error(`${providerName} is missing from the component tree`);
  return value;
}

import type { FastifyRequest } from "fastify";
import { z } from "zod";

export type FormValues = Record<string, unknown>;
/** Messages for the user, by field name. */
export type FieldErrors = Record<string, string | undefined>;

export interface FormState {
  values: FormValues;
  errors: FieldErrors;
}

/** Makes a form route show the form again, with the user's values and these errors. */
export class FormError extends Error {
  override readonly name = "FormError";

  constructor(readonly errors: FieldErrors) {
    super(`Invalid form fields: ${Object.keys(errors).join(", ")}`);
  }
}

/** A browser omits a checkbox that is not ticked. */
export const checkboxSchema = z.string().optional().transform(Boolean);

/** A group of checkboxes arrives as nothing, one value or an array. */
export const checkboxGroupSchema = z
  .union([z.string(), z.array(z.string())])
  .default([])
  .transform((value) => [...new Set([value].flat())]);

export function createFormState(values: object = {}): FormState {
  return { values: { ...values }, errors: {} };
}

export function readFormValues({ body }: FastifyRequest): FormValues {
  return typeof body === "object" && body !== null ? (body as FormValues) : {};
}

/** Throws a `FormError` with the first message for each invalid field. */
export function parseForm<Output>(schema: z.ZodType<Output>, values: FormValues): Output {
  const result = schema.safeParse(values);
  if (result.success) return result.data;

  const errors: FieldErrors = {};
  for (const { path, message } of result.error.issues) errors[String(path[0])] ??= message;
  throw new FormError(errors);
}

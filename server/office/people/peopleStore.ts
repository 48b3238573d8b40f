import type { Selectable } from "kysely";
import { z } from "zod";

import { revokeUserTokens } from "@/server/auth/tokens";
import type { Audience, Tables } from "@/server/db/tables";
import { checkboxGroupSchema, FormError } from "@/server/office/http/formValues";
import { RequestRefusedError } from "@/server/office/http/requestRefusedError";
import { staffMemberSchema } from "@/server/office/imports/staffList";
import { applyChange, type Change, createNotFoundError, type Office } from "@/server/office/office";
import { PEOPLE_PATH } from "@/server/office/paths";
import { compareNames, describeEdits } from "@/server/office/wording";

export type Person = Selectable<Tables["users"]>;

export const personSchema = staffMemberSchema
  .extend({
    roles: checkboxGroupSchema.pipe(
      z.array(z.enum(["teacher", "administrator"])).min(1, "Choose at least one."),
    ),
  })
  .transform(({ roles, ...person }) => ({
    ...person,
    isTeacher: roles.includes("teacher"),
    isAdministrator: roles.includes("administrator"),
  }));
type PersonInput = z.infer<typeof personSchema>;

export function describeRoles({
  isTeacher,
  isAdministrator,
}: Pick<Person, "isTeacher" | "isAdministrator">): string {
  if (!isAdministrator) return "Teacher";
  return isTeacher ? "Teacher and administrator" : "Administrator";
}

function selectPeople({ db, schoolId }: Office) {
  return db.selectFrom("users").selectAll().where("schoolId", "=", schoolId);
}

export async function listPeople(office: Office): Promise<Person[]> {
  const people = await selectPeople(office).execute();
  return people.sort((a, b) => compareNames(a.displayName, b.displayName));
}

export function getPerson(office: Office, userId: string): Promise<Person> {
  return selectPeople(office).where("id", "=", userId).executeTakeFirstOrThrow(createNotFoundError);
}

/** Sign-in finds the school from the address, so an address is unique across all schools. */
export async function findRegisteredEmails(
  { db }: Office,
  emails: readonly string[],
): Promise<Set<string>> {
  const rows = await db.selectFrom("users").select("email").where("email", "in", emails).execute();
  return new Set(rows.map(({ email }) => email));
}

async function assertEmailAvailable(office: Office, email: string): Promise<void> {
  if ((await findRegisteredEmails(office, [email])).size > 0) {
    throw new FormError({ email: "This address already has a Sheaf account." });
  }
}

export function createPerson(office: Office, input: PersonInput): Promise<Change> {
  return applyChange(office, async (transaction) => {
    await assertEmailAvailable(transaction, input.email);
    await transaction.db
      .insertInto("users")
      .values({ ...input, schoolId: office.schoolId })
      .execute();
    const role = describeRoles(input).toLowerCase();
    return {
      action: "person.create",
      summary: `Added ${input.displayName} (${input.email}) as ${role}.`,
    };
  });
}

/** An administrator cannot lock themselves out, so a school always keeps one. */
function assertKeepsOwnAccess(office: Office, input: PersonInput): void {
  if (!input.isAdministrator)
    throw new FormError({ roles: "Only another administrator can take this role from you." });
  if (input.email !== office.email)
    throw new FormError({ email: "Only another administrator can change your address." });
}

export function updatePerson(office: Office, userId: string, input: PersonInput): Promise<Change> {
  return applyChange(office, async (transaction) => {
    const { db } = transaction;
    const person = await getPerson(transaction, userId);
    const isNewEmail = input.email !== person.email;
    if (userId === office.userId) assertKeepsOwnAccess(office, input);
    if (isNewEmail) await assertEmailAvailable(transaction, input.email);

    await db.updateTable("users").set(input).where("id", "=", person.id).execute();

    const revokeTokens = (audience: Audience) =>
      db
        .deleteFrom("tokens")
        .where((eb) => eb.and({ userId, audience }))
        .execute();
    if (isNewEmail) await revokeUserTokens(db, userId);
    if (!input.isTeacher) await revokeTokens("app");
    if (!input.isAdministrator) await revokeTokens("office");

    const summary = describeEdits(person.displayName, {
      name: [person.displayName, input.displayName],
      "e-mail": [person.email, input.email],
      role: [describeRoles(person), describeRoles(input)],
    });
    return { action: "person.update", summary };
  });
}

export function setPersonDisabled(
  office: Office,
  userId: string,
  isDisabled: boolean,
): Promise<Change> {
  return applyChange(office, async (transaction) => {
    const { id, displayName } = await getPerson(transaction, userId);
    if (isDisabled && id === office.userId) {
      throw new RequestRefusedError(
        409,
        "Only another administrator can disable your account.",
        PEOPLE_PATH,
      );
    }
    await transaction.db
      .updateTable("users")
      .set({ disabledAt: isDisabled ? new Date() : null })
      .where("id", "=", id)
      .execute();
    if (!isDisabled)
      return { action: "person.enable", summary: `Enabled ${displayName}, who can sign in again.` };

    await revokeUserTokens(transaction.db, id);
    return {
      action: "person.disable",
      summary: `Disabled ${displayName} and signed them out everywhere.`,
    };
  });
}

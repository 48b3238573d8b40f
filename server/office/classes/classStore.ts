import { z } from "zod";

import { createTextSchema } from "@/server/office/fields";
import { FormError } from "@/server/office/http/formValues";
import { RequestRefusedError } from "@/server/office/http/requestRefusedError";
import {
  applyChange,
  type Change,
  createNotFoundError,
  type Office,
  ROW_COUNT,
} from "@/server/office/office";
import { getClassPath } from "@/server/office/paths";
import { compareNames, describeEdits } from "@/server/office/wording";

export const classSchema = z.object({ name: createTextSchema("Enter a name for the class.") });
type ClassInput = z.infer<typeof classSchema>;

export type SchoolClass = Awaited<ReturnType<typeof getClass>>;

function selectClasses({ db, schoolId }: Office) {
  return db
    .selectFrom("classes")
    .where("schoolId", "=", schoolId)
    .select((eb) => [
      "id",
      "name",
      "archivedAt",
      eb
        .selectFrom("students")
        .select(ROW_COUNT)
        .whereRef("classId", "=", "classes.id")
        .where("students.archivedAt", "is", null)
        .$asScalar()
        .$notNull()
        .as("studentCount"),
    ]);
}

export async function listClasses(office: Office): Promise<SchoolClass[]> {
  return (await selectClasses(office).execute()).sort((a, b) => compareNames(a.name, b.name));
}

export function getClass(office: Office, classId: string) {
  return selectClasses(office)
    .where("id", "=", classId)
    .executeTakeFirstOrThrow(createNotFoundError);
}

/** An archived class does not hold its name, so that next year's 7B can be called 7B. */
async function isNameTaken(office: Office, name: string, classId?: string): Promise<boolean> {
  return (await listClasses(office)).some(
    (other) => other.id !== classId && !other.archivedAt && compareNames(other.name, name) === 0,
  );
}

async function assertNameAvailable(office: Office, name: string, classId?: string): Promise<void> {
  if (await isNameTaken(office, name, classId)) {
    throw new FormError({ name: "There is already a class with this name." });
  }
}

export function createClass(
  office: Office,
  { name }: ClassInput,
): Promise<Change & { id: string }> {
  return applyChange(office, async (transaction) => {
    await assertNameAvailable(transaction, name);
    const { id } = await transaction.db
      .insertInto("classes")
      .values({ schoolId: office.schoolId, name })
      .returning("id")
      .executeTakeFirstOrThrow();
    return { id, action: "class.create", summary: `Added the class ${name}.` };
  });
}

export function updateClass(
  office: Office,
  classId: string,
  { name }: ClassInput,
): Promise<Change> {
  return applyChange(office, async (transaction) => {
    const previous = await getClass(transaction, classId);
    await assertNameAvailable(transaction, name, classId);
    await transaction.db
      .updateTable("classes")
      .set({ name })
      .where("id", "=", previous.id)
      .execute();
    return {
      action: "class.update",
      summary: describeEdits(previous.name, { name: [previous.name, name] }),
    };
  });
}

export function setClassArchived(
  office: Office,
  classId: string,
  isArchived: boolean,
): Promise<Change> {
  return applyChange(office, async (transaction) => {
    const { id, name } = await getClass(transaction, classId);
    if (!isArchived && (await isNameTaken(transaction, name, id))) {
      const message = `Another class is now called ${name}. Rename one of them first.`;
      throw new RequestRefusedError(409, message, getClassPath(id));
    }
    await transaction.db
      .updateTable("classes")
      .set({ archivedAt: isArchived ? new Date() : null })
      .where("id", "=", id)
      .execute();
    return isArchived
      ? { action: "class.archive", summary: `Archived the class ${name}.` }
      : { action: "class.restore", summary: `Restored the class ${name}.` };
  });
}

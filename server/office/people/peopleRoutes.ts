import type { FastifyInstance } from "fastify";

import { parseForm } from "@/server/office/http/formValues";
import {
  readIdParam,
  registerAction,
  registerForm,
  registerPage,
} from "@/server/office/http/routing";
import { registerImport } from "@/server/office/imports/importRoutes";
import { getPersonPath, PEOPLE_PATH } from "@/server/office/paths";

import { renderPeoplePage, renderPersonForm } from "./peoplePages";
import {
  createPerson,
  getPerson,
  listPeople,
  personSchema,
  setPersonDisabled,
  updatePerson,
} from "./peopleStore";
import { createStaffImporter } from "./staffImporter";

const PERSON_ROUTE = getPersonPath(":userId");

export async function peopleRoutes(app: FastifyInstance): Promise<void> {
  registerPage(app, PEOPLE_PATH, async (office) => renderPeoplePage(await listPeople(office)));

  registerImport(app, PEOPLE_PATH, async (office) => createStaffImporter(office));

  registerForm(app, `${PEOPLE_PATH}/new`, {
    load: async () => null,
    render: renderPersonForm,
    async submit(office, _person, values) {
      const { summary } = await createPerson(office, parseForm(personSchema, values));
      return { url: PEOPLE_PATH, notice: summary };
    },
  });

  registerForm(app, PERSON_ROUTE, {
    load: (office, request) => getPerson(office, readIdParam(request, "userId")),
    async submit(office, person, values) {
      const { summary } = await updatePerson(office, person.id, parseForm(personSchema, values));
      return { url: PEOPLE_PATH, notice: summary };
    },
    render: renderPersonForm,
  });

  for (const action of ["disable", "enable"]) {
    registerAction(app, `${PERSON_ROUTE}/${action}`, async (office, request) => {
      const { summary } = await setPersonDisabled(
        office,
        readIdParam(request, "userId"),
        action === "disable",
      );
      return { url: PEOPLE_PATH, notice: summary };
    });
  }
}

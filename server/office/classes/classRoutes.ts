import type { FastifyInstance, FastifyRequest } from "fastify";

import { parseForm } from "@/server/office/http/formValues";
import {
  readIdParam,
  registerAction,
  registerForm,
  registerPage,
} from "@/server/office/http/routing";
import { registerImport } from "@/server/office/imports/importRoutes";
import { studentSchema } from "@/server/office/imports/rosterList";
import type { Office } from "@/server/office/office";
import { CLASSES_PATH, getClassPath, getStudentPath } from "@/server/office/paths";

import {
  renderClassesPage,
  renderClassForm,
  renderClassPage,
  renderStudentForm,
} from "./classPages";
import {
  classSchema,
  createClass,
  getClass,
  listClasses,
  setClassArchived,
  updateClass,
} from "./classStore";
import { createRosterImporter } from "./rosterImporter";
import {
  createStudent,
  getStudent,
  listStudents,
  removeStudent,
  restoreStudent,
  studentEditSchema,
  updateStudent,
} from "./studentStore";

const CLASS_ROUTE = getClassPath(":classId");
const STUDENT_ROUTE = getStudentPath(":studentId");
const STALE_BOOKLET_ADVICE =
  "Their booklet shows the old number. If it has not been handed out, print it again.";

function loadClass(office: Office, request: FastifyRequest) {
  return getClass(office, readIdParam(request, "classId"));
}

function registerStudentRoutes(app: FastifyInstance): void {
  registerForm(app, `${CLASS_ROUTE}/students/new`, {
    load: async (office, request) => ({
      schoolClass: await loadClass(office, request),
      student: null,
    }),
    render: renderStudentForm,
    async submit(office, { schoolClass }, values) {
      const { summary } = await createStudent(
        office,
        schoolClass,
        parseForm(studentSchema, values),
      );
      return { url: getClassPath(schoolClass.id), notice: summary };
    },
  });

  registerForm(app, STUDENT_ROUTE, {
    async load(office, request) {
      const student = await getStudent(office, readIdParam(request, "studentId"));
      return { student, schoolClass: await getClass(office, student.classId) };
    },
    render: renderStudentForm,
    async submit(office, { student }, values) {
      const { summary, hasStaleBooklet } = await updateStudent(
        office,
        student.id,
        parseForm(studentEditSchema, values),
      );
      const notice = hasStaleBooklet ? `${summary} ${STALE_BOOKLET_ADVICE}` : summary;
      return { url: getClassPath(student.classId), notice };
    },
  });

  for (const [action, changeStudent] of Object.entries({
    archive: removeStudent,
    restore: restoreStudent,
  })) {
    registerAction(app, `${STUDENT_ROUTE}/${action}`, async (office, request) => {
      const student = await getStudent(office, readIdParam(request, "studentId"));
      const { summary } = await changeStudent(office, student);
      return { url: getClassPath(student.classId), notice: summary };
    });
  }
}

export async function classRoutes(app: FastifyInstance): Promise<void> {
  registerPage(app, CLASSES_PATH, async (office) => renderClassesPage(await listClasses(office)));

  registerForm(app, `${CLASSES_PATH}/new`, {
    load: async () => null,
    render: renderClassForm,
    async submit(office, _schoolClass, values) {
      const { id, summary } = await createClass(office, parseForm(classSchema, values));
      return { url: `${getClassPath(id)}/import`, notice: summary };
    },
  });

  registerPage(app, CLASS_ROUTE, async (office, request) => {
    const schoolClass = await loadClass(office, request);
    return renderClassPage(office, schoolClass, await listStudents(office, schoolClass.id));
  });

  registerForm(app, `${CLASS_ROUTE}/edit`, {
    load: loadClass,
    render: renderClassForm,
    async submit(office, { id }, values) {
      const { summary } = await updateClass(office, id, parseForm(classSchema, values));
      return { url: getClassPath(id), notice: summary };
    },
  });

  for (const action of ["archive", "restore"]) {
    registerAction(app, `${CLASS_ROUTE}/${action}`, async (office, request) => {
      const classId = readIdParam(request, "classId");
      const { summary } = await setClassArchived(office, classId, action === "archive");
      return { url: getClassPath(classId), notice: summary };
    });
  }

  registerImport(app, CLASS_ROUTE, async (office, request) =>
    createRosterImporter(await loadClass(office, request)),
  );
  registerStudentRoutes(app);
}

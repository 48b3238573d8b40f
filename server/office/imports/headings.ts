/** The column headings that schools use. Where a list has several for a field, the first wins. */
// prettier-ignore
const HEADINGS = {
  externalId: [
    "student id", "pupil id", "learner id", "student id no", "admission no", "adm no", "admn no",
    "student no", "pupil no", "student code", "enrolment no", "enrollment no", "registration no",
    "reg no", "upn", "sis id", "candidate no", "id no", "id", "matricule", "matrícula", "nisn",
    "学号", "學號", "学籍番号", "학번",
  ],
  rosterNo: [
    "roster no", "roll no", "roll", "roster", "register no", "class no", "seat no", "index no",
    "no", "#", "nr", "n°", "num", "número", "serial no", "s no", "sr no", "sl no", "s/n", "stt",
    "序号", "座號", "番号", "出席番号", "번호", "الرقم", "номер",
  ],
  fullName: [
    "full name", "student name", "student's name", "student full name", "name of student",
    "name of the student", "pupil name", "pupil's name", "name of pupil", "learner name",
    "candidate name", "name of candidate", "child's name", "staff name", "display name",
    "name and surname", "surname and name", "surname forename", "forename surname",
    "last name first name", "first name last name", "nombre completo", "nombre y apellidos",
    "nom et prénom", "nome completo", "họ và tên", "adı soyadı", "姓名", "氏名", "성명", "фио",
    "اسم الطالب", "student names", "pupil names", "full names",
  ],
  /** A whole name, or the other part where the list also has only a first or a last name. */
  name: [
    "name", "names", "student", "students", "pupil", "learner", "candidate", "nom", "nombre",
    "nome", "naam", "nama", "名前", "이름", "الاسم", "שם", "नाम", "ชื่อ", "имя", "pupils", "learners",
  ],
  firstName: [
    "first name", "first names", "forename", "forenames", "given name", "given names", "first",
    "student first name", "legal first name", "legal forename", "preferred forename", "fname",
    "prénom", "vorname", "voornaam", "nombres", "名", "christian name", "other names",
  ],
  middleName: ["middle name", "middle names", "middle", "middle initial"],
  lastName: [
    "last name", "surname", "family name", "last", "student last name", "legal last name",
    "legal surname", "preferred surname", "lname", "nom de famille", "nachname", "achternaam",
    "apellido", "apellidos", "cognome", "sobrenome", "姓", "นามสกุล", "фамилия",
  ],
  email: ["email", "email address", "work email", "school email", "email id", "mail", "correo"],
  teacherName: ["teacher name", "teacher's name", "name of teacher", "teacher", "staff member"],
  className: [
    "class", "class name", "form", "tutor group", "reg group", "registration group", "homeroom",
    "klasse",
  ],
  /** The "B" of class 7B, where the class column holds only "7". */
  section: ["section", "division", "stream"],
};

export type ListField = keyof typeof HEADINGS;
export type ColumnIndexes = Partial<Record<ListField, number>>;

export interface HeadingMatch {
  field: ListField;
  /** Lower is preferred. */
  rank: number;
}

/** Ignores case, spacing, punctuation and Latin accents, and reads "Number" and "#" as "No". */
function normaliseHeading(heading: string): string {
  return heading
    .normalize("NFKD")
    .toLowerCase()
    .replace(/number|#/g, "no")
    .replace(/[^\p{L}\p{N}°]/gu, "");
}

const MATCHES_BY_HEADING = new Map<string, HeadingMatch>(
  Object.entries(HEADINGS).flatMap(([field, headings]) =>
    headings.map((heading, rank) => [
      normaliseHeading(heading),
      { field: field as ListField, rank },
    ]),
  ),
);

/** A note in brackets after a heading, as in "Name (in capitals)", is ignored. */
export function matchHeading(cell: string): HeadingMatch | undefined {
  return MATCHES_BY_HEADING.get(normaliseHeading(cell.split("(")[0]));
}

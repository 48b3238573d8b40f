// Plain data without Node imports: the stand-in API serves it in the app too. All names are invented.

export interface DemoUser {
  id: string;
  email: string;
  displayName: string;
  isTeacher: boolean;
  isAdministrator: boolean;
}

export interface DemoSession {
  id: string;
  teacherIds: string[];
  dueInDays: number;
  classGroup: { id: string; name: string };
  exam: { id: string; title: string; paperCode: string; pageCount: number };
  students: { id: string; rosterNo: number; displayName: string; externalId: string }[];
}

const ID_PREFIXES = { school: 1, user: 2, class: 3, exam: 4, session: 5, student: 6 };

/** A fixed UUID, which makes seeding idempotent. */
function buildId(kind: keyof typeof ID_PREFIXES, serialNo: number): string {
  return `0000000${ID_PREFIXES[kind]}-0000-4000-8000-${String(serialNo).padStart(12, "0")}`;
}

function buildUser(
  serialNo: number,
  displayName: string,
  role: "teacher" | "administrator",
): DemoUser {
  return {
    id: buildId("user", serialNo),
    email: `${displayName.toLowerCase().replace(" ", ".")}@riverside.example`,
    displayName,
    isTeacher: role === "teacher",
    isAdministrator: role === "administrator",
  };
}

interface SessionDefinition {
  teacher: DemoUser;
  className: string;
  exam: Omit<DemoSession["exam"], "id">;
  dueInDays: number;
  /** Comma-separated, in roster order. */
  studentNames: string;
}

function buildSession(definition: SessionDefinition, sessionIndex: number): DemoSession {
  const serialNo = sessionIndex + 1;
  return {
    id: buildId("session", serialNo),
    teacherIds: [definition.teacher.id],
    dueInDays: definition.dueInDays,
    classGroup: { id: buildId("class", serialNo), name: definition.className },
    exam: { id: buildId("exam", serialNo), ...definition.exam },
    students: definition.studentNames.split(/,\s+/).map((displayName, index) => {
      const rosterNo = index + 1;
      const studentNo = serialNo * 1000 + rosterNo;
      return {
        id: buildId("student", studentNo),
        rosterNo,
        displayName,
        externalId: `RS${studentNo}`,
      };
    }),
  };
}

export const DEMO_SCHOOL = { id: buildId("school", 1), name: "Riverside Secondary" };

export const DEMO_USERS = {
  teacher: buildUser(1, "Priya Raman", "teacher"),
  secondTeacher: buildUser(2, "Marcus Webb", "teacher"),
  unassignedTeacher: buildUser(3, "Helen Ortiz", "teacher"),
  administrator: buildUser(4, "Janet Moore", "administrator"),
};

export const DEMO_SESSIONS: DemoSession[] = [
  {
    teacher: DEMO_USERS.teacher,
    className: "Class 7B",
    exam: { title: "Mathematics", paperCode: "MTH7B2", pageCount: 12 },
    dueInDays: 0,
    studentNames: `Aarav Mehta, Bella Okafor, Chloe Nguyen, Daniel Kovač, Elif Yılmaz, Farid Haddad,
      Grace Li, Hugo Martins, Isla Campbell, Jamal Wright, Keiko Tanaka, Liam O'Connor, Maya Cohen,
      Noah Andersen, Omar Said, Poppy Hughes, Quentin Dubois, Rosa Álvarez, Samuel Adeyemi,
      Tara Singh, Umar Farooq, Valentina Rossi, William Park, Xin Zhao, Yasmin Rahman, Zoë Fischer,
      Adam Nowak, Bianca Costa, Callum Reid, Divya Nair, Ethan Brooks, Freya Lindqvist,
      Gabriel Santos, Hana Suzuki, Ibrahim Diallo`,
  },
  {
    teacher: DEMO_USERS.teacher,
    className: "Class 7A",
    exam: { title: "English", paperCode: "ENG7A1", pageCount: 8 },
    dueInDays: 3,
    studentNames: `Abigail Turner, Bilal Hussain, Carmen Ruiz, Dylan Evans, Esme Laurent, Felix Braun,
      Gita Sharma, Harvey Mills, Imani Mwangi, Jack Sullivan, Kira Petrova, Leo Bianchi, Mei Chen,
      Nikhil Rao, Olivia Grant, Pedro Lima, Rania Khalil, Sean Murphy, Thandi Dlamini, Uma Iyer,
      Victor Popescu, Willow James, Xavier Mendes, Yusuf Demir, Zara Malik, Alfie Dawson,
      Brooke Ellis`,
  },
  {
    teacher: DEMO_USERS.teacher,
    className: "Class 9C",
    exam: { title: "Science", paperCode: "SCI9C4", pageCount: 4 },
    dueInDays: 7,
    studentNames: `Amara Eze, Ben Whitaker, Clara Jensen, Dev Kapoor, Erin Walsh, Finn Gallagher,
      Gemma Price, Hassan Ali, Ines Ferreira, Joon Kim, Katya Ivanova, Luca Romano`,
  },
  {
    teacher: DEMO_USERS.secondTeacher,
    className: "Class 8D",
    exam: { title: "History", paperCode: "HIS8D1", pageCount: 6 },
    dueInDays: 1,
    studentNames: `Anton Weber, Bronwen Lloyd, Chidi Obi, Dalia Mansour, Emil Berg, Fatima Noor,
      George Papadakis, Holly Fraser, Ivan Horvat, Jade Thompson, Kofi Mensah, Lucia Vargas,
      Milo Barnes, Nadia Aziz`,
  },
  {
    teacher: DEMO_USERS.secondTeacher,
    className: "Class 10E",
    exam: { title: "Geography", paperCode: "GEO10E", pageCount: 10 },
    dueInDays: 5,
    studentNames: `Oscar Lund, Paloma Reyes, Rory McBride, Sana Qureshi, Theo Baptiste, Una Byrne,
      Vikram Joshi, Wanda Zielinska, Yara Nasser, Zach Holloway`,
  },
].map(buildSession);

/** 16:00 local time, `session.dueInDays` days after `today`. */
export function getDemoDueDate(session: DemoSession, today: Date): Date {
  return new Date(today.getFullYear(), today.getMonth(), today.getDate() + session.dueInDays, 16);
}

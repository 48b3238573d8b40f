import { type Kysely, sql } from "kysely";

// Foreign keys include school_id, so that no row can link two schools.
export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table schools (
      id uuid primary key default gen_random_uuid(),
      name text not null,
      time_zone text not null default 'UTC',
      created_at timestamptz not null default now()
    );

    create table users (
      id uuid primary key default gen_random_uuid(),
      school_id uuid not null references schools,
      email text not null unique,
      display_name text not null,
      is_teacher boolean not null default false,
      is_administrator boolean not null default false,
      disabled_at timestamptz,
      created_at timestamptz not null default now(),
      unique (school_id, id)
    );

    create table classes (
      id uuid primary key default gen_random_uuid(),
      school_id uuid not null references schools,
      name text not null,
      archived_at timestamptz,
      created_at timestamptz not null default now(),
      unique (school_id, id)
    );

    create table students (
      id uuid primary key default gen_random_uuid(),
      school_id uuid not null,
      class_id uuid not null,
      external_id text,
      roster_no integer not null,
      display_name text not null,
      archived_at timestamptz,
      created_at timestamptz not null default now(),
      unique (school_id, id),
      unique (class_id, external_id),
      foreign key (school_id, class_id) references classes (school_id, id)
    );

    create table exams (
      id uuid primary key default gen_random_uuid(),
      school_id uuid not null references schools,
      title text not null,
      paper_code text not null check (paper_code ~ '^[A-Z0-9]{6}$'),
      page_count integer not null check (page_count between 1 and 64),
      source_pdf_key text,
      source_pdf_name text,
      shrunk_page_nos integer[] not null default '{}',
      printed_at timestamptz,
      archived_at timestamptz,
      created_at timestamptz not null default now(),
      unique (school_id, id),
      unique (school_id, paper_code)
    );

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      school_id uuid not null,
      class_id uuid not null,
      exam_id uuid not null,
      due_at timestamptz not null,
      closed_at timestamptz,
      archived_at timestamptz,
      created_at timestamptz not null default now(),
      updated_at timestamptz not null default now(),
      unique (school_id, id),
      unique (exam_id, class_id),
      foreign key (school_id, class_id) references classes (school_id, id),
      foreign key (school_id, exam_id) references exams (school_id, id)
    );
    create index on sessions (class_id);

    create table session_teachers (
      school_id uuid not null,
      session_id uuid not null,
      user_id uuid not null,
      primary key (session_id, user_id),
      foreign key (school_id, session_id) references sessions (school_id, id) on delete cascade,
      foreign key (school_id, user_id) references users (school_id, id) on delete cascade
    );
    create index on session_teachers (user_id);

    create table booklets (
      id text not null,
      school_id uuid not null,
      session_id uuid not null,
      student_id uuid not null,
      printed_roster_no integer,
      created_at timestamptz not null default now(),
      primary key (session_id, student_id),
      unique (school_id, id),
      foreign key (school_id, session_id) references sessions (school_id, id) on delete cascade,
      foreign key (school_id, student_id) references students (school_id, id) on delete cascade
    );
    create index on booklets (student_id);

    create table captures (
      id uuid primary key,
      school_id uuid not null,
      session_id uuid not null,
      student_id uuid not null,
      page_no integer not null,
      sha256 text not null,
      storage_key text not null,
      byte_count integer not null,
      width integer not null,
      height integer not null,
      paper_code_read text,
      booklet_id text,
      flags text[] not null default '{}',
      supersedes uuid[] not null default '{}',
      captured_by uuid not null,
      captured_at timestamptz not null default now(),
      received_at timestamptz not null default now(),
      foreign key (school_id, session_id) references sessions (school_id, id),
      foreign key (school_id, student_id) references students (school_id, id),
      foreign key (school_id, captured_by) references users (school_id, id)
    );
    create index on captures (session_id);
    create index on captures (student_id);

    -- capture_id has no foreign key: a mark may arrive before its capture.
    create table page_marks (
      session_id uuid not null references sessions on delete cascade,
      capture_id uuid not null,
      mark text not null check (mark in ('set_aside', 'checked')),
      marked_by uuid not null references users,
      marked_at timestamptz not null default now(),
      primary key (session_id, capture_id, mark)
    );

    create table absence_marks (
      id uuid not null,
      session_id uuid not null references sessions on delete cascade,
      student_id uuid not null references students on delete cascade,
      known_capture_ids uuid[] not null default '{}',
      is_withdrawn boolean not null default false,
      marked_by uuid not null references users,
      marked_at timestamptz not null default now(),
      primary key (session_id, student_id, id)
    );

    create table audit_log (
      id bigint primary key generated always as identity,
      school_id uuid not null references schools,
      actor_id uuid references users,
      action text not null,
      summary text not null,
      created_at timestamptz not null default now()
    );
    create index on audit_log (school_id, id);

    create table sign_in_codes (
      challenge_hash text primary key,
      code_hash text not null,
      email text not null,
      audience text not null check (audience in ('app', 'office')),
      attempt_count integer not null default 0,
      expires_at timestamptz not null
    );

    create table grants (
      grant_hash text primary key,
      user_id uuid not null references users on delete cascade,
      code_challenge text not null,
      expires_at timestamptz not null
    );

    create table tokens (
      token_hash text primary key,
      user_id uuid not null references users on delete cascade,
      audience text not null check (audience in ('app', 'office')),
      created_at timestamptz not null default now(),
      expires_at timestamptz not null
    );
    create index on tokens (user_id);

    create table rate_limits (
      key_hash text primary key,
      hit_count integer not null,
      expires_at timestamptz not null
    );
  `.execute(db);
}

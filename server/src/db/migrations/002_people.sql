create domain blood_type as text
  check (value in ('A+', 'A-', 'B+', 'B-', 'AB+', 'AB-', 'O+', 'O-'));

-- A time as the API writes it.
create function iso(timestamptz) returns text language sql stable
  return to_char($1 at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

-- Holds 'demo' in a database with made-up data, which production refuses.
create table database_marks (mark text primary key);

create table users (
  id uuid primary key default gen_random_uuid(),
  -- The sign-in identity: a hash of the phone number.
  auth_subject text unique,
  name text,
  phone text,
  language text not null default 'ar' check (language in ('ar', 'ku', 'en')),
  blood_type blood_type,
  governorate_code text references governorates,
  role text not null default 'donor' check (role in ('donor', 'poster', 'staff')),
  push_token text,
  notifications_enabled boolean not null default true,
  blood_alerts_enabled boolean not null default false,
  blood_reported_on date,
  blood_given_on date,
  last_blood_donation_on date
    generated always as (greatest(blood_reported_on, blood_given_on)) stored,
  deleted_at timestamptz(3),
  created_at timestamptz(3) not null,
  constraint live_user_can_sign_in
    check (deleted_at is not null or num_nulls(auth_subject, phone) = 0),
  constraint deleted_user_is_blank check (
    deleted_at is null or num_nonnulls(auth_subject, name, phone, blood_type,
      governorate_code, push_token, blood_reported_on, blood_given_on) = 0)
);
create index users_staff on users (id) where role = 'staff';
create index users_by_device on users using hash (push_token);
create index users_to_alert on users (governorate_code, blood_type) where blood_alerts_enabled;

create table sessions (
  token_hash text primary key,
  user_id uuid not null references users,
  last_used_at timestamptz(3) not null
);
create index sessions_by_user on sessions (user_id);

create table sign_in_codes (
  auth_subject text primary key,
  code_hash text not null,
  language text not null,
  tries integer not null,
  expires_at timestamptz(3) not null
);

-- In the shape that rate-limiter-flexible expects.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);

create table idempotency_keys (
  user_id uuid not null references users,
  key text not null,
  fingerprint text not null,
  made_id uuid not null,
  primary key (user_id, key)
);

create table notifications (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  kind text not null,
  donation_id uuid,
  volunteer_id uuid,
  case_id uuid,
  request_id uuid,
  amount_iqd bigint,
  due_at timestamptz(3),
  blood_type blood_type,
  -- What a notice sent to many is about, so that nobody gets it twice.
  once_for uuid,
  pushed boolean not null default false,
  read boolean not null default false,
  created_at timestamptz(3) not null
);
create index notifications_inbox on notifications (user_id, created_at, id);
create index notifications_unread on notifications (user_id) where not read;
create unique index notifications_once on notifications (once_for, user_id) where once_for is not null;

create function refuse_change() returns trigger language plpgsql as $$
begin
  raise exception '% is append-only', tg_table_name;
end $$;

create table action_log (
  id uuid primary key default gen_random_uuid(),
  actor_id uuid references users,
  action text not null,
  subject text not null,
  subject_id uuid not null,
  amount_iqd bigint,
  at timestamptz(3) not null
);
create index action_log_by_time on action_log (at, id);
create trigger append_only before update or delete or truncate on action_log
  execute function refuse_change();

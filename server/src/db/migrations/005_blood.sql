create type urgency as enum ('critical', 'high', 'normal');

create table blood_requests (
  id uuid primary key default gen_random_uuid(),
  poster_id uuid not null,
  poster_verified boolean not null,
  status text not null check (status in ('pending_review', 'open', 'fulfilled', 'closed')),
  priority integer not null check (priority between 1 and 5),
  urgency urgency not null,
  needed_by date not null,
  blood_type blood_type not null,
  units_needed integer not null check (units_needed > 0),
  units_received integer not null default 0 check (units_received >= 0),
  active_volunteers integer not null default 0 check (active_volunteers >= 0),
  patient_label text not null,
  hospital text not null,
  governorate_code text not null references governorates,
  notes text,
  reject_reason text,
  -- Governorates alerted beside its own.
  widened_to text[] not null default '{}',
  donors_told integer not null default 0,
  search tsvector not null,
  version integer not null default 1,
  updated_by uuid references users,
  approved_at timestamptz(3),
  created_at timestamptz(3) not null,
  updated_at timestamptz(3) not null,
  foreign key (poster_id, poster_verified) references posters (id, verified) on update cascade,
  constraint live_request_was_approved
    check (status not in ('open', 'fulfilled') or approved_at is not null)
);
create index blood_feed on blood_requests (priority, urgency, needed_by, id)
  where status = 'open' and poster_verified;
create index blood_feed_by_type on blood_requests (blood_type, priority, urgency, needed_by, id)
  where status = 'open' and poster_verified;
create index blood_feed_by_governorate
  on blood_requests (governorate_code, priority, urgency, needed_by, id)
  where status = 'open' and poster_verified;
create index blood_feed_by_both
  on blood_requests (governorate_code, blood_type, priority, urgency, needed_by, id)
  where status = 'open' and poster_verified;
create index blood_by_status on blood_requests (status, priority, urgency, needed_by, id);
create index blood_critical on blood_requests (status, priority, urgency, needed_by, id)
  where urgency = 'critical';
create index blood_by_date on blood_requests (needed_by, id) where status = 'open';
create index blood_with_volunteers on blood_requests (priority, urgency, needed_by, id)
  where active_volunteers > 0;
create index blood_of_poster on blood_requests (poster_id, created_at, id);
create index blood_search on blood_requests using gin (search) with (fastupdate = off);

create table blood_volunteers (
  id uuid primary key default gen_random_uuid(),
  request_id uuid not null references blood_requests,
  user_id uuid references users,
  volunteer_name text,
  phone text,
  note text,
  status text not null
    check (status in ('awaiting_call', 'appointment_scheduled', 'donated', 'cancelled')),
  appointment_at timestamptz(3),
  remind_at timestamptz(3),
  flagged boolean not null default false,
  assignee_id uuid references users,
  version integer not null default 1,
  updated_by uuid references users,
  created_at timestamptz(3) not null,
  updated_at timestamptz(3) not null,
  constraint appointment_has_a_time
    check (status not in ('appointment_scheduled', 'donated') or appointment_at is not null)
);
create unique index one_active_volunteering on blood_volunteers (user_id, request_id)
  where status in ('awaiting_call', 'appointment_scheduled');
create index volunteers_of_user on blood_volunteers (user_id, created_at, id);
create index volunteers_of_request on blood_volunteers (request_id, status, created_at, id);
create index volunteers_by_status on blood_volunteers (status, created_at, id);
create index volunteers_to_remind on blood_volunteers (remind_at) where remind_at is not null;

create table volunteer_events (
  id uuid primary key default gen_random_uuid(),
  position bigint generated always as identity,
  volunteer_id uuid not null references blood_volunteers,
  from_status text,
  to_status text not null,
  by_user_id uuid references users,
  due_at timestamptz(3),
  at timestamptz(3) not null
);
create index volunteer_events_in_order on volunteer_events (volunteer_id, position);
create trigger append_only
  before update of volunteer_id, from_status, to_status, due_at, at or delete or truncate
  on volunteer_events execute function refuse_change();

create table calls (
  id uuid primary key default gen_random_uuid(),
  position bigint generated always as identity,
  -- A donation or a volunteering.
  about_id uuid not null,
  outcome text not null check (outcome in ('no_answer', 'call_later', 'agreed')),
  note text,
  by_user_id uuid not null references users,
  at timestamptz(3) not null
);
create index calls_in_order on calls (about_id, position);

create table posters (
  id uuid primary key default gen_random_uuid(),
  owner_user_id uuid unique references users,
  name text,
  kind text not null check (kind in ('organization', 'individual')),
  governorate_code text not null references governorates,
  verified boolean not null default false,
  reject_reason text,
  review text generated always as (case
    when verified then 'verified'
    when reject_reason is null and owner_user_id is not null then 'pending_review'
    else 'rejected' end) stored,
  search tsvector not null,
  version integer not null default 1,
  updated_by uuid references users,
  created_at timestamptz(3) not null,
  updated_at timestamptz(3) not null,
  unique (id, verified),
  constraint only_a_deleted_individual_is_nameless
    check (name is not null or (owner_user_id is null and not verified))
);
create index posters_by_review on posters (review, created_at, id);
create index posters_search on posters using gin (search) with (fastupdate = off);

create table photos (
  id uuid primary key default gen_random_uuid(),
  owner_user_id uuid not null references users,
  list bytea not null,
  detail bytea not null,
  created_at timestamptz(3) not null
);
alter table photos alter list set storage external, alter detail set storage external;
create index photos_by_owner on photos (owner_user_id, created_at);

-- No index names a total, and pages keep room, so that a gift updates its case in place.
create table cases (
  id uuid primary key default gen_random_uuid(),
  poster_id uuid not null,
  -- Follows the poster through the foreign key, so that the feed reads one table.
  poster_verified boolean not null,
  status text not null
    check (status in ('pending_review', 'open', 'funded', 'closed', 'rejected')),
  category_id text not null references categories,
  governorate_code text not null references governorates,
  target_iqd bigint not null check (target_iqd between 1000 and 10000000000),
  raised_iqd bigint not null default 0 check (raised_iqd >= 0),
  delivered_iqd bigint not null default 0 check (delivered_iqd >= 0),
  receipts_issued integer not null default 0,
  needs_delivery boolean generated always as (delivered_iqd > raised_iqd
    or (delivered_iqd < raised_iqd and status in ('funded', 'closed'))) stored,
  title text not null,
  photos uuid[] not null check (cardinality(photos) <= 6),
  description text not null,
  reject_reason text,
  search tsvector not null,
  version integer not null default 1,
  updated_by uuid references users,
  -- Set while the case, or an edit of it, waits for review.
  submitted_at timestamptz(3),
  approved_at timestamptz(3),
  closed_at timestamptz(3),
  created_at timestamptz(3) not null,
  updated_at timestamptz(3) not null,
  foreign key (poster_id, poster_verified) references posters (id, verified) on update cascade,
  constraint live_case_was_approved
    check (status not in ('open', 'funded') or approved_at is not null),
  constraint closed_case_has_its_time check ((status = 'closed') = (closed_at is not null))
) with (fillfactor = 80);
create index cases_feed on cases (approved_at, id)
  where status = 'open' and poster_verified;
create index cases_feed_by_category on cases (category_id, approved_at, id)
  where status = 'open' and poster_verified;
create index cases_feed_by_governorate on cases (governorate_code, approved_at, id)
  where status = 'open' and poster_verified;
create index cases_feed_by_both on cases (governorate_code, category_id, approved_at, id)
  where status = 'open' and poster_verified;
create index cases_of_poster on cases (poster_id, created_at, id);
create index cases_on_poster_page on cases (poster_id, ((status = 'open')::int), approved_at, id)
  where approved_at is not null;
create index cases_by_status on cases (status, created_at, id);
create index cases_to_review on cases (submitted_at, id) where submitted_at is not null;
create index cases_to_deliver on cases (created_at, id) where needs_delivery;
create index cases_search on cases using gin (search) with (fastupdate = off);
create index cases_by_photo on cases using gin (photos) with (fastupdate = off);

-- An edit of an open case, kept apart until staff approve it.
create table case_revisions (
  case_id uuid primary key references cases,
  title text not null,
  description text not null,
  category_id text not null references categories,
  governorate_code text not null references governorates,
  target_iqd bigint not null,
  photos uuid[] not null
);

create table case_reports (
  id uuid primary key default gen_random_uuid(),
  case_id uuid not null references cases,
  user_id uuid references users,
  reason text,
  resolved boolean not null default false,
  created_at timestamptz(3) not null
);
create index case_reports_open on case_reports (created_at, id) where not resolved;
create index case_reports_by_user on case_reports (user_id, created_at);

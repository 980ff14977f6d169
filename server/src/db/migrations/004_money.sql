create table donations (
  id uuid primary key default gen_random_uuid(),
  case_id uuid not null references cases,
  user_id uuid references users,
  donor_name text,
  donor_phone text,
  method text not null,
  status text not null,
  amount_iqd bigint not null check (amount_iqd >= 0),
  received_iqd bigint check (received_iqd between 0 and 50000000),
  idempotency_key text not null,
  payment_ref text,
  checkout_url text,
  expires_at timestamptz(3),
  -- When to ask the gateway about this payment next.
  ask_gateway_at timestamptz(3),
  -- What the gateway took, where that differs from what the donor chose.
  gateway_amount_iqd bigint,
  flagged boolean not null default false,
  cash_address text,
  cash_governorate_code text references governorates,
  cash_window text check (cash_window in ('morning', 'afternoon', 'evening')),
  collection_at timestamptz(3),
  collection_day date
    generated always as ((collection_at at time zone 'Asia/Baghdad')::date) stored,
  remind_at timestamptz(3),
  -- Who is to collect it and, once it is received, who did.
  assignee_id uuid references users,
  door_code text,
  version integer not null default 1,
  updated_by uuid references users,
  created_at timestamptz(3) not null,
  updated_at timestamptz(3) not null,
  unique (user_id, idempotency_key),
  constraint status_fits_method check (
    (method = 'card' and status in ('awaiting_payment', 'paid', 'failed')) or
    (method = 'cash' and status in ('collection_requested', 'collection_scheduled', 'received', 'cancelled'))),
  constraint chosen_amount_is_in_range
    check (gateway_amount_iqd is not null or amount_iqd between 1000 and 50000000),
  constraint only_received_cash_has_an_amount
    check ((status = 'received') = (received_iqd is not null)),
  constraint received_cash_has_a_holder check (status <> 'received' or assignee_id is not null),
  constraint scheduled_cash_has_a_time
    check (status <> 'collection_scheduled' or collection_at is not null),
  constraint cash_has_a_place
    check (method = 'card' or num_nulls(cash_governorate_code, cash_window) = 0)
);
create unique index donations_by_payment on donations (payment_ref) where payment_ref is not null;
create index donations_of_user on donations (user_id, created_at, id);
create index donations_of_case on donations (case_id, status, created_at, id);
create index donations_by_status on donations (status, created_at, id);
create index donations_by_governorate on donations (cash_governorate_code, status, created_at, id)
  where cash_governorate_code is not null;
create index donations_by_assignee on donations (assignee_id, status, created_at, id)
  where assignee_id is not null;
create index donations_by_day on donations (collection_day, status, created_at, id)
  where collection_day is not null;
create index donations_flagged on donations (status, created_at, id) where flagged;
create index donations_to_ask_about on donations (ask_gateway_at) where ask_gateway_at is not null;
create index donations_to_remind on donations (remind_at) where remind_at is not null;

-- In the tables below, only free text and a donor's id may be cleared, for account deletion.
create table donation_events (
  id uuid primary key default gen_random_uuid(),
  position bigint generated always as identity,
  donation_id uuid not null references donations,
  from_status text,
  to_status text not null,
  by_user_id uuid references users,
  due_at timestamptz(3),
  reason text,
  at timestamptz(3) not null
);
create index donation_events_in_order on donation_events (donation_id, position);
create trigger append_only
  before update of donation_id, from_status, to_status, due_at, at or delete or truncate
  on donation_events execute function refuse_change();

create table receipts (
  donation_id uuid primary key references donations,
  case_id uuid not null references cases,
  number integer not null,
  at timestamptz(3) not null,
  unique (case_id, number)
);
create index receipts_by_time on receipts (at, donation_id);
create trigger append_only before update or delete or truncate on receipts
  execute function refuse_change();

create table corrections (
  id uuid primary key default gen_random_uuid(),
  position bigint generated always as identity,
  donation_id uuid not null references donations,
  from_iqd bigint not null,
  to_iqd bigint not null,
  reason text,
  by_user_id uuid not null references users,
  at timestamptz(3) not null
);
create index corrections_in_order on corrections (donation_id, position);
create trigger append_only
  before update of donation_id, from_iqd, to_iqd, by_user_id, at or delete or truncate
  on corrections execute function refuse_change();

-- Below zero when a gift is corrected down after its cash was handed in.
create table custody (
  user_id uuid primary key references users,
  held_iqd bigint not null
);

create table hand_ins (
  id uuid primary key default gen_random_uuid(),
  collector_id uuid not null references users,
  declared_by uuid not null references users,
  amount_iqd bigint not null check (amount_iqd > 0),
  confirmed boolean,
  decided_by uuid references users,
  decided_at timestamptz(3),
  created_at timestamptz(3) not null,
  constraint decision_is_whole check (num_nulls(confirmed, decided_by, decided_at) in (0, 3)),
  constraint a_second_person_confirms
    check (not confirmed or decided_by not in (collector_id, declared_by))
);
create index hand_ins_in_order on hand_ins (((confirmed is null)::int), created_at, id);
create index hand_ins_undecided on hand_ins (collector_id) where confirmed is null;
create trigger append_only
  before update of collector_id, declared_by, amount_iqd, created_at or delete or truncate
  on hand_ins execute function refuse_change();

create table deliveries (
  id uuid primary key default gen_random_uuid(),
  case_id uuid not null references cases,
  amount_iqd bigint not null check (amount_iqd <> 0),
  note text,
  photo_id uuid references photos on delete set null,
  reverses_id uuid unique references deliveries,
  by_user_id uuid not null references users,
  at timestamptz(3) not null,
  constraint only_a_reversal_is_negative check ((amount_iqd < 0) = (reverses_id is not null))
);
create index deliveries_of_case on deliveries (case_id, at, id);
create index deliveries_by_time on deliveries (at, id);
create index deliveries_by_photo on deliveries (photo_id) where photo_id is not null;
create trigger append_only
  before update of case_id, amount_iqd, reverses_id, by_user_id, at or delete or truncate
  on deliveries execute function refuse_change();

-- Sums by Baghdad day, for the overview. Each is spread over slots so that gifts do not queue on one row.
create table tallies (
  day date not null,
  measure text not null check (measure in ('card', 'cash', 'delivered', 'blood_units')),
  slot smallint not null,
  amount bigint not null,
  primary key (day, measure, slot)
) with (fillfactor = 70);

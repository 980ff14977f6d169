import type {
  BloodType,
  Call,
  Day,
  Donation,
  Language,
  LogEntry,
  Method,
  NoticeKind,
  Poster,
  Role,
  Status,
  Urgency,
  CaseContent,
} from '@himma/contract';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';

interface Keyed {
  id: Generated<string>;
}

/** A row that several people may change at once. */
interface Versioned extends Keyed {
  version: Generated<number>;
  updated_by: string | null;
  created_at: Date;
  updated_at: Date;
}

interface Published<S extends 'case' | 'request'> extends Versioned {
  poster_id: string;
  poster_verified: boolean;
  status: Status<S>;
  reject_reason: string | null;
  search: string;
  approved_at: Date | null;
}

/** A pick-up or a volunteering, which a staff member follows up. */
interface FollowedUp<S extends 'donation' | 'volunteer'> extends Versioned {
  user_id: string | null;
  status: Status<S>;
  flagged: Generated<boolean>;
  assignee_id: string | null;
  remind_at: Date | null;
}

interface StatusEvent<S extends 'donation' | 'volunteer'> extends Keyed {
  from_status: Status<S> | null;
  to_status: Status<S>;
  by_user_id: string | null;
  due_at: Date | null;
  at: Date;
}

interface StaffEntry extends Keyed {
  by_user_id: string;
  at: Date;
}

export interface Tables {
  database_marks: { mark: 'demo' };
  governorates: { code: string };
  users: Keyed & {
    auth_subject: string | null;
    name: string | null;
    phone: string | null;
    language: Generated<Language>;
    blood_type: BloodType | null;
    governorate_code: string | null;
    role: Generated<Role>;
    push_token: string | null;
    notifications_enabled: Generated<boolean>;
    blood_alerts_enabled: Generated<boolean>;
    blood_reported_on: Day | null;
    blood_given_on: Day | null;
    last_blood_donation_on: GeneratedAlways<Day | null>;
    deleted_at: Date | null;
    created_at: Date;
  };
  sessions: { token_hash: string; user_id: string; last_used_at: Date };
  sign_in_codes: {
    auth_subject: string;
    code_hash: string;
    language: Language;
    tries: number;
    expires_at: Date;
  };
  rate_limits: { key: string; points: number; expire: number | null };
  idempotency_keys: {
    user_id: string;
    key: string;
    fingerprint: string;
    made_id: string;
  };
  notifications: Keyed & {
    user_id: string;
    kind: NoticeKind;
    donation_id: string | null;
    volunteer_id: string | null;
    case_id: string | null;
    request_id: string | null;
    amount_iqd: number | null;
    due_at: Date | null;
    blood_type: BloodType | null;
    once_for: string | null;
    pushed: Generated<boolean>;
    read: Generated<boolean>;
    created_at: Date;
  };
  action_log: Keyed &
    Pick<LogEntry, 'action' | 'subject' | 'subject_id' | 'amount_iqd'> & {
      actor_id: string | null;
      at: Date;
    };
  posters: Versioned & {
    owner_user_id: string | null;
    name: string | null;
    kind: Poster['kind'];
    governorate_code: string;
    verified: Generated<boolean>;
    reject_reason: string | null;
    review: GeneratedAlways<Poster['review']>;
    search: string;
  };
  photos: Keyed & {
    owner_user_id: string;
    list: Buffer;
    detail: Buffer;
    created_at: Date;
  };
  cases: Published<'case'> &
    CaseContent & {
      raised_iqd: Generated<number>;
      delivered_iqd: Generated<number>;
      receipts_issued: Generated<number>;
      submitted_at: Date | null;
      closed_at: Date | null;
    };
  case_revisions: CaseContent & { case_id: string };
  case_reports: Keyed & {
    case_id: string;
    user_id: string | null;
    reason: string | null;
    resolved: Generated<boolean>;
    created_at: Date;
  };
  donations: FollowedUp<'donation'> & {
    case_id: string;
    donor_name: string | null;
    donor_phone: string | null;
    method: Method;
    amount_iqd: number;
    received_iqd: number | null;
    idempotency_key: string;
    payment_ref: string | null;
    checkout_url: string | null;
    expires_at: Date | null;
    ask_gateway_at: Date | null;
    gateway_amount_iqd: number | null;
    cash_address: string | null;
    cash_governorate_code: string | null;
    cash_window: Donation['cash_window'];
    collection_at: Date | null;
    door_code: string | null;
  };
  donation_events: StatusEvent<'donation'> & {
    donation_id: string;
    reason: string | null;
  };
  receipts: { donation_id: string; case_id: string; number: number; at: Date };
  corrections: StaffEntry & {
    donation_id: string;
    from_iqd: number;
    to_iqd: number;
    reason: string | null;
  };
  custody: { user_id: string; held_iqd: number };
  hand_ins: Keyed & {
    collector_id: string;
    declared_by: string;
    amount_iqd: number;
    confirmed: boolean | null;
    decided_by: string | null;
    decided_at: Date | null;
    created_at: Date;
  };
  deliveries: StaffEntry & {
    case_id: string;
    amount_iqd: number;
    note: string | null;
    photo_id: string | null;
    reverses_id: string | null;
  };
  tallies: {
    day: Day;
    measure: Method | 'delivered' | 'blood_units';
    slot: number;
    amount: number;
  };
  blood_requests: Published<'request'> & {
    priority: number;
    urgency: Urgency;
    needed_by: Day;
    blood_type: BloodType;
    units_needed: number;
    units_received: Generated<number>;
    active_volunteers: Generated<number>;
    patient_label: string;
    hospital: string;
    governorate_code: string;
    notes: string | null;
    widened_to: Generated<string[]>;
    donors_told: Generated<number>;
  };
  blood_volunteers: FollowedUp<'volunteer'> & {
    request_id: string;
    volunteer_name: string | null;
    phone: string | null;
    note: string | null;
    appointment_at: Date | null;
  };
  volunteer_events: StatusEvent<'volunteer'> & { volunteer_id: string };
  calls: StaffEntry & {
    about_id: string;
    outcome: Call['outcome'];
    note: string | null;
  };
}

export type Row<T extends keyof Tables> = Selectable<Tables[T]>;

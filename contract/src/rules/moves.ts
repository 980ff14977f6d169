export const statuses = {
  case: ['pending_review', 'open', 'funded', 'closed', 'rejected'],
  donation: [
    'awaiting_payment',
    'paid',
    'failed',
    'collection_requested',
    'collection_scheduled',
    'received',
    'cancelled',
  ],
  request: ['pending_review', 'open', 'fulfilled', 'closed'],
  volunteer: ['awaiting_call', 'appointment_scheduled', 'donated', 'cancelled'],
} as const;

export type Subject = keyof typeof statuses;
export type Status<S extends Subject = Subject> = (typeof statuses)[S][number];

/** `system` is a consequence of something else: the gateway's word, a total, a clock. */
export type Mover = 'owner' | 'staff' | 'system';

type Moves<S extends Subject> = Partial<
  Record<Status<S>, Partial<Record<Status<S>, Mover[]>>>
>;

/** Every status move there is, and who may make it. */
const moves: { [S in Subject]: Moves<S> } = {
  case: {
    pending_review: {
      open: ['staff'],
      rejected: ['staff'],
      closed: ['owner', 'staff'],
    },
    rejected: { pending_review: ['owner'] },
    open: { funded: ['system'], closed: ['owner', 'staff'] },
    funded: { open: ['system'], closed: ['owner', 'staff'] },
  },
  donation: {
    awaiting_payment: { paid: ['system'], failed: ['system'] },
    failed: { paid: ['system'] },
    collection_requested: {
      collection_scheduled: ['staff'],
      received: ['staff'],
      cancelled: ['owner', 'staff'],
    },
    collection_scheduled: {
      collection_scheduled: ['staff'],
      received: ['staff'],
      cancelled: ['owner', 'staff'],
    },
    cancelled: { received: ['staff'] },
  },
  request: {
    pending_review: { open: ['staff'], closed: ['owner', 'staff'] },
    open: { fulfilled: ['system'], closed: ['owner', 'staff'] },
  },
  volunteer: {
    awaiting_call: {
      appointment_scheduled: ['staff'],
      cancelled: ['owner', 'staff', 'system'],
    },
    appointment_scheduled: {
      appointment_scheduled: ['staff'],
      donated: ['staff'],
      cancelled: ['owner', 'staff', 'system'],
    },
  },
};

export function canMove<S extends Subject>(
  subject: S,
  from: Status<S>,
  to: Status<S>,
  mover: Mover,
): boolean {
  const table: Moves<S> = moves[subject];
  return table[from]?.[to]?.includes(mover) ?? false;
}

/** Whether this mover can reach the status from any other. */
export function canEverMove<S extends Subject>(
  subject: S,
  to: Status<S>,
  mover: Mover,
): boolean {
  const all: readonly Status<S>[] = statuses[subject];
  return all.some(from => canMove(subject, from, to, mover));
}

export const OPEN_PICK_UP: Status<'donation'>[] = [
  'collection_requested',
  'collection_scheduled',
];
export const SETTLED: Status<'donation'>[] = ['paid', 'received'];
export const ACTIVE_VOLUNTEER: Status<'volunteer'>[] = [
  'awaiting_call',
  'appointment_scheduled',
];

import {
  SETTLED,
  type DonationDetail,
  type Status,
  type VolunteerDetail,
} from '@himma/contract';
import type { KnownDonation } from '../../api/donations';
import { Timeline, type Step } from '../../components';
import { useLocale } from '../../i18n';

type Stage = Status<'donation' | 'volunteer'>;
type Event = (DonationDetail | VolunteerDetail)['events'][number];

/** What normally follows each status that is not an end. */
const ahead: Partial<Record<Stage, Stage[]>> = {
  awaiting_payment: ['paid'],
  collection_requested: ['collection_scheduled', 'received'],
  collection_scheduled: ['received'],
  awaiting_call: ['appointment_scheduled', 'donated'],
  appointment_scheduled: ['donated'],
};

function stateOf(status: Stage, latest: boolean): Step['state'] {
  if (status === 'failed' || status === 'cancelled') {
    return 'stopped';
  }
  return latest && ahead[status] ? 'now' : 'done';
}

function useSteps(events: Event[], status: Stage) {
  const { t } = useLocale();
  const past = events.map((event, at): Step => ({
    title: t(
      event.from_status === event.to_status
        ? 'timeline.rescheduled'
        : `status.${event.to_status}`,
    ),
    state: stateOf(event.to_status, at === events.length - 1),
    detail: event.due_at && t('timeline.due', { at: event.due_at }),
    quote: 'reason' in event ? event.reason : null,
    at: event.at,
  }));
  const toCome = (ahead[status] ?? []).map((next): Step => ({
    title: t(`status.${next}`),
    state: 'toCome',
  }));
  return { past, toCome };
}

export function VolunteerTimeline({
  events,
  status,
}: Pick<VolunteerDetail, 'events' | 'status'>) {
  const { past, toCome } = useSteps(events, status);
  return <Timeline steps={[...past, ...toCome]} />;
}

/** A gift's whole way: its statuses, any corrections, and the deliveries that it was part of. */
export function GiftTimeline({ gift }: { gift: KnownDonation }) {
  const { t, format } = useLocale();
  const { events = [], corrections = [], deliveries = [] } = gift;
  const { past, toCome } = useSteps(events, gift.status);

  const since = [
    ...corrections.map(({ from_iqd, to_iqd, reason, at }) => ({
      title: t('timeline.corrected'),
      detail: t('timeline.fromTo', { from: from_iqd, to: to_iqd }),
      quote: reason,
      at,
    })),
    ...deliveries.map(({ amount_iqd, note, at }) => ({
      title: t('timeline.delivered'),
      detail: format.money(amount_iqd),
      quote: note,
      at,
    })),
  ]
    .sort((a, b) => Date.parse(a.at) - Date.parse(b.at))
    .map((step): Step => ({ ...step, state: 'done' }));

  const counts = SETTLED.includes(gift.status) && gift.received_iqd !== 0;
  if (!deliveries.length && (counts || toCome.length)) {
    toCome.push({ title: t('timeline.delivered'), state: 'toCome' });
  }
  return (
    events.length > 0 && <Timeline steps={[...past, ...since, ...toCome]} />
  );
}

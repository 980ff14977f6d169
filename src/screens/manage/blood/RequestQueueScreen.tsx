import { statuses } from '@himma/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import { useRequestQueue } from '../../../api/blood';
import { useLocale } from '../../../i18n';
import { renderRequest } from '../../blood/RequestCard';
import { QueueFrame, useQueueFilter } from '../QueueFrame';

const narrowed = {
  critical: { urgency: 'critical' },
  overdue: { overdue: true },
} as const;

export function RequestQueueScreen({
  route,
}: StaticScreenProps<{ only?: keyof typeof narrowed }>) {
  const { t } = useLocale();
  const { only } = route.params;
  const filter = useQueueFilter(statuses.request);
  return (
    <QueueFrame
      title={t(`manage.${only ?? 'requests'}`)}
      filter={only ? undefined : filter}
      list={useRequestQueue(only ? narrowed[only] : filter.query)}
      renderRow={renderRequest}
    />
  );
}

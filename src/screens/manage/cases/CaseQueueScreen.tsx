import { statuses } from '@himma/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import { useCaseQueue } from '../../../api/cases';
import { useLocale } from '../../../i18n';
import { renderCase } from '../../cases/CaseCard';
import { QueueFrame, useQueueFilter } from '../QueueFrame';

export function CaseQueueScreen({
  route,
}: StaticScreenProps<{ undelivered?: boolean }>) {
  const { t } = useLocale();
  const { undelivered } = route.params;
  const filter = useQueueFilter(statuses.case);
  return (
    <QueueFrame
      title={t(undelivered ? 'manage.undelivered' : 'tabs.cases')}
      filter={undelivered ? undefined : filter}
      list={useCaseQueue(undelivered ? { undelivered } : filter.query)}
      renderRow={renderCase}
    />
  );
}

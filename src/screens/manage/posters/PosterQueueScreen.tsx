import { POSTER_REVIEWS } from '@himma/contract';
import { usePosterQueue } from '../../../api/posters';
import { useLocale } from '../../../i18n';
import { PosterRow } from '../../cases/PosterRow';
import { QueueFrame, useQueueFilter } from '../QueueFrame';

export function PosterQueueScreen() {
  const { t } = useLocale();
  const filter = useQueueFilter(POSTER_REVIEWS);
  return (
    <QueueFrame
      title={t('manage.posters')}
      filter={filter}
      list={usePosterQueue(filter.query)}
      renderRow={poster => <PosterRow poster={poster} />}
    />
  );
}

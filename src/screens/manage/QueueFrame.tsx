import { useState, type ReactElement } from 'react';
import type { ListReading } from '../../api/reads';
import {
  FilterChip,
  InnerFrame,
  PagedList,
  Row,
  SearchBox,
  type EmptyStateProps,
  type ShownStatus,
} from '../../components';
import { CircleCheck, Search } from '../../components/icons';
import { useLocale } from '../../i18n';

/** What an empty queue says. */
export function useAllClear(): EmptyStateProps {
  const { t } = useLocale();
  return { icon: CircleCheck, tone: 'success', title: t('manage.allClear') };
}

/** A queue's search and status. The first status is the one that waits for staff. */
export function useQueueFilter<S extends ShownStatus>(choices: readonly S[]) {
  const [status, setStatus] = useState<S>();
  const [q, setSearch] = useState('');
  return {
    query: { status, q },
    choices,
    setStatus,
    setSearch,
  };
}

interface QueueFrameProps<T, S extends ShownStatus> {
  title: string;
  list: ListReading<T>;
  renderRow(item: T): ReactElement;
  /** Also makes it the place to find a live item. */
  filter?: ReturnType<typeof useQueueFilter<S>>;
}

export function QueueFrame<T extends { id: string }, S extends ShownStatus>({
  title,
  list,
  renderRow,
  filter,
}: QueueFrameProps<T, S>) {
  const { t } = useLocale();
  const allClear = useAllClear();
  const searching = filter?.query.q || filter?.query.status;
  const labelOf = (status: ShownStatus) => t(`status.${status}`);
  return (
    <InnerFrame title={title}>
      <PagedList
        list={list}
        renderRow={renderRow}
        empty={
          searching ? { icon: Search, title: t('manage.noMatch') } : allClear
        }
      >
        {filter && (
          <>
            <SearchBox label={t('common.search')} onSearch={filter.setSearch} />
            <Row>
              <FilterChip
                title={t('common.status')}
                all={labelOf(filter.choices[0])}
                options={filter.choices
                  .slice(1)
                  .map(value => ({ value, label: labelOf(value) }))}
                value={filter.query.status}
                onChange={filter.setStatus}
              />
            </Row>
          </>
        )}
      </PagedList>
    </InnerFrame>
  );
}

import { useState, type ReactElement } from 'react';
import type { ListReading } from '../../api/reads';
import {
  ChipGroup,
  InnerFrame,
  PagedList,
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
  const [status, setStatus] = useState(choices[0]);
  const [q, setSearch] = useState('');
  return {
    query: { status, q: status === choices[0] ? '' : q },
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
  const searching = filter && filter.query.status !== filter.choices[0];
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
            <ChipGroup
              label={t('common.status')}
              options={filter.choices.map(value => ({
                value,
                label: t(`status.${value as ShownStatus}`),
              }))}
              chosen={filter.query.status}
              onChoose={filter.setStatus}
            />
            {searching && (
              <SearchBox
                label={t('common.search')}
                onSearch={filter.setSearch}
              />
            )}
          </>
        )}
      </PagedList>
    </InnerFrame>
  );
}

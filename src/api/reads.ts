import { MINUTE, type Page } from '@himma/contract';
import type { Reply, RouteKey } from '@himma/contract/routes';
import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { firstPages, isPaged, queryClient } from './cache';
import { call, pathOf, type Input } from './client';

/** What a screen needs to know of any read, to show its waiting, offline and refused states. */
export interface Reading<T = unknown> {
  data: T | undefined;
  error: Error | null;
  dataUpdatedAt: number;
  refetch(): Promise<unknown>;
}

export interface ListReading<T> extends Reading<T[]> {
  hasMore: boolean;
  loadMore(): void;
}

export const keyOf = <K extends RouteKey>(route: K, input: Input<K>) => [
  route,
  pathOf(route, input),
];

/** Reads one thing. Only the screen in front listens, and it asks again whenever it comes back. */
export function useRead<K extends RouteKey>(
  route: K,
  input: Input<K> = {},
  options?: Pick<UseQueryOptions<Reply<K>>, 'refetchInterval' | 'enabled'>,
) {
  return useQuery<Reply<K>>({
    queryKey: keyOf(route, input),
    queryFn: () => call(route, input),
    subscribed: useIsFocused(),
    ...options,
  });
}

type ListRoute = {
  [K in RouteKey]: Reply<K> extends Page<{ id: string }> ? K : never;
}[RouteKey];
type ItemOf<K extends ListRoute> =
  Reply<K> extends Page<infer Item extends { id: string }> ? Item : never;

/** Reads a list, page by page. */
export function useList<K extends ListRoute>(
  route: K,
  input: Input<K> = {},
): ListReading<ItemOf<K>> {
  const queryKey = keyOf(route, input);
  const list = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam: cursor }) =>
      call(route, { ...input, query: { ...input.query!, cursor } }) as Promise<
        Page<ItemOf<K>>
      >,
    initialPageParam: '',
    getNextPageParam: page => page.next_cursor,
    // Someone far down a list does not pay for every page again each time they come back to it.
    staleTime: ({ state }) =>
      isPaged(state.data) && state.data.pages.length > 3 ? 5 * MINUTE : 0,
    subscribed: useIsFocused(),
  });

  const pages = list.data?.pages;
  // An item whose rank changed between two pages shows once.
  const data = useMemo(
    () =>
      pages && [
        ...new Map(
          pages.flatMap(page => page.items).map(item => [item.id, item]),
        ).values(),
      ],
    [pages],
  );

  return {
    data,
    error: list.error,
    dataUpdatedAt: list.dataUpdatedAt,
    hasMore: list.hasNextPage,
    loadMore: () =>
      list.hasNextPage && !list.isFetchingNextPage && list.fetchNextPage(),
    refetch() {
      queryClient.setQueryData(queryKey, old => firstPages(old, 1), {
        updatedAt: list.dataUpdatedAt,
      });
      return list.refetch();
    },
  };
}

/** A detail that shows its row from any loaded list until its own reply comes. */
export function orListed<Detail, K extends ListRoute>(
  detail: Reading<Detail>,
  id: string,
  lists: K[],
): Reading<Detail | (ItemOf<K> & Partial<Detail>)> {
  if (detail.data) {
    return detail;
  }
  const rows = lists
    .flatMap(route =>
      queryClient.getQueryCache().findAll({ queryKey: [route] }),
    )
    .map(({ state }) => ({
      dataUpdatedAt: state.dataUpdatedAt,
      data: (
        state.data as
          InfiniteData<Page<ItemOf<K> & Partial<Detail>>> | undefined
      )?.pages
        .flatMap(page => page.items)
        .find(item => item.id === id),
    }))
    .sort((a, b) => b.dataUpdatedAt - a.dataUpdatedAt);
  return {
    data: undefined,
    dataUpdatedAt: 0,
    error: detail.error,
    refetch: detail.refetch,
    ...rows.find(row => row.data),
  };
}

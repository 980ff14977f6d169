import type {
  Assignment,
  Donation,
  DonationChange,
  DonationDetail,
  NewCall,
  NewCorrection,
} from '@himma/contract';
import type { Sent } from '@himma/contract/routes';
import { useState } from 'react';
import { pollEvery } from './cache';
import type { Input } from './client';
import { orListed, useList, useRead, type Reading } from './reads';
import { write } from './writes';

const DETAIL = 'GET /donations/:id';

/** A gift as its list row has it, and the rest once that arrives. */
export type KnownDonation = Donation & Partial<DonationDetail>;

export const useMyDonations = () => useList('GET /me/donations');
export const useDonationQueue = (
  query: Sent<'GET /staff/donations', 'query'>,
) => useList('GET /staff/donations', { query });

export const useDonation = (id: string): Reading<KnownDonation> =>
  orListed(useRead(DETAIL, { id }), id, [
    'GET /me/donations',
    'GET /staff/donations',
  ]);

/** A gift that is asked about while its payment is undecided: every second at first, then less often. */
export function useGiftOutcome(id: string) {
  const [since] = useState(Date.now);
  return useRead(
    DETAIL,
    { id },
    {
      refetchInterval(query) {
        const waited = query.state.dataUpdatedAt - since;
        return pollEvery(
          query.state.data?.status === 'awaiting_payment' &&
            Math.min(1000 + Math.max(0, waited) / 2, 20_000),
        )(query);
      },
    },
  );
}

export const give = (body: Input<'POST /donations'>['body']) =>
  write('POST /donations', { body }, DETAIL);
export const continuePayment = (id: string) =>
  write('POST /donations/:id/checkout', { id }, DETAIL);
export const changeDonation = (id: string, body: DonationChange) =>
  write('PATCH /donations/:id', { id, body }, DETAIL);
export const assignPickUp = (id: string, body: Assignment) =>
  write('PUT /donations/:id/assignee', { id, body }, DETAIL);
export const logDonorCall = (id: string, body: NewCall) =>
  write('POST /donations/:id/calls', { id, body }, DETAIL);
export const acceptGatewayAmount = (id: string) =>
  write('POST /donations/:id/accept-amount', { id }, DETAIL);
export const correctGift = (id: string, body: NewCorrection) =>
  write('POST /donations/:id/corrections', { id, body }, DETAIL);

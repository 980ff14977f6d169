import type {
  Assignment,
  NewCall,
  NewVolunteer,
  Volunteer,
  VolunteerChange,
  VolunteerDetail,
} from '@himma/contract';
import { orListed, useList, useRead, type Reading } from './reads';
import { write } from './writes';

const DETAIL = 'GET /volunteers/:id';

/** A volunteering as its list row has it, and the rest once that arrives. */
export type KnownVolunteer = Volunteer & Partial<VolunteerDetail>;

export const useMyVolunteering = () => useList('GET /me/volunteering');
export const usePatients = () => useList('GET /staff/patients');
export const useVolunteersOf = (request_id: string) =>
  useList('GET /staff/volunteers', { query: { request_id } });

export const useVolunteer = (id: string): Reading<KnownVolunteer> =>
  orListed(useRead(DETAIL, { id }), id, [
    'GET /me/volunteering',
    'GET /staff/volunteers',
  ]);

export const volunteerFor = (requestId: string, body: NewVolunteer) =>
  write('POST /blood/:id/volunteer', { id: requestId, body }, DETAIL);
export const changeVolunteer = (id: string, body: VolunteerChange) =>
  write('PATCH /volunteers/:id', { id, body }, DETAIL);
export const assignVolunteer = (id: string, body: Assignment) =>
  write('PUT /volunteers/:id/assignee', { id, body }, DETAIL);
export const logVolunteerCall = (id: string, body: NewCall) =>
  write('POST /volunteers/:id/calls', { id, body }, DETAIL);

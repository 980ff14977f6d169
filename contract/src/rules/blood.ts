import type { Day } from './time';

export const BLOOD_TYPES = [
  'A+',
  'A-',
  'B+',
  'B-',
  'AB+',
  'AB-',
  'O+',
  'O-',
] as const;
export type BloodType = (typeof BLOOD_TYPES)[number];

export const URGENCIES = ['critical', 'high', 'normal'] as const;
export type Urgency = (typeof URGENCIES)[number];

export const defaultPriority: Record<Urgency, number> = {
  critical: 1,
  high: 2,
  normal: 3,
};

/** The patients that each type of donor can give to. */
export const recipientsOf: Record<BloodType, readonly BloodType[]> = {
  'O-': BLOOD_TYPES,
  'O+': ['O+', 'A+', 'B+', 'AB+'],
  'A-': ['A+', 'A-', 'AB+', 'AB-'],
  'A+': ['A+', 'AB+'],
  'B-': ['B+', 'B-', 'AB+', 'AB-'],
  'B+': ['B+', 'AB+'],
  'AB-': ['AB+', 'AB-'],
  'AB+': ['AB+'],
};

export const canGiveTo = (donor: BloodType, patient: BloodType) =>
  recipientsOf[donor].includes(patient);

export const donorsFor = (patient: BloodType) =>
  BLOOD_TYPES.filter(donor => canGiveTo(donor, patient));

export const isResting = (canGiveFrom: Day | null, on: Day) =>
  canGiveFrom !== null && canGiveFrom > on;

/** A resting donor may still volunteer when the rest ends in time for the patient. */
export const restsTooLong = (
  canGiveFrom: Day | null,
  today: Day,
  neededBy: Day,
) => isResting(canGiveFrom, today) && isResting(canGiveFrom, neededBy);

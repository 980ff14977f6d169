/** The longest text that each field takes, in characters. */
export const maxLength = {
  name: 80,
  patientLabel: 30,
  title: 120,
  hospital: 120,
  address: 300,
  note: 500,
  description: 4000,
  search: 120,
} as const;

export interface Range {
  min: number;
  max: number;
}

export const giftRange: Range = { min: 1_000, max: 50_000_000 };
export const receivedRange: Range = { min: 1, max: giftRange.max };
export const correctedRange: Range = { min: 0, max: giftRange.max };
export const targetRange: Range = { min: 1_000, max: 10_000_000_000 };
/** Hand-ins and deliveries, which the books cap further. */
export const transferRange: Range = { min: 1, max: 100_000_000_000 };
export const unitsRange: Range = { min: 1, max: 100 };
export const priorityRange: Range = { min: 1, max: 5 };

export const PAGE_SIZE = 20;
export const CODE_LENGTH = 6;
export const CODE_RESEND_SECONDS = 60;
export const MAX_CASE_PHOTOS = 6;
export const MAX_OPEN_PICK_UPS = 5;

import { giftRange } from './limits';
import { cleanNumber } from './text';

export const PRESET_GIFTS = [10_000, 25_000, 50_000];
/** From this amount up, the app asks once more. */
export const LARGE_GIFT = 1_000_000;

const CURRENCY = /^(iqd|د\.? ?ع\.?)|(iqd|dinars?|د\.? ?ع\.?|د[يی]نار)$/i;
const WHOLE = /^(\d+|[1-9]\d{0,2}([,. '٬٫،])\d{3}(\2\d{3})*)$/;

/** A whole number as people type it; null where it has a fraction or is no number. */
export function parseWhole(typed: string): number | null {
  const text = cleanNumber(typed).replace(CURRENCY, '').trim();
  return WHOLE.test(text) ? Number(text.replace(/\D/g, '')) : null;
}

/** The most that a cash pledge may be. The smallest gift is always allowed. */
export const cashCeiling = (remaining: number) =>
  Math.max(remaining, giftRange.min);

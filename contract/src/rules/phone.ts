import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { cleanNumber } from './text';

/** An Iraqi mobile number in E.164, however it was typed; null for anything else. */
export function parsePhone(typed: string): string | null {
  const phone = parsePhoneNumberFromString(
    cleanNumber(typed).replace(/[()]/g, ''),
    { defaultCountry: 'IQ', extract: false },
  );
  return phone?.country === 'IQ' && phone.isValid() && !phone.ext
    ? phone.number
    : null;
}

/** +9647701234567 as people write it: 0770 123 4567. */
export const formatPhone = (e164: string) =>
  e164.replace(/^\+964(\d{3})(\d{3})(\d{4})$/, '0$1 $2 $3');

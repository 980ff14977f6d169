import type { Direction } from '../rules/text';

export const LANGUAGES = ['ar', 'ku', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

interface Locale {
  /** The language's name in its own script. */
  name: string;
  /** For plurals and native widgets. To them, plain `ku` means Latin-script Kurmanji. */
  tag: string;
  direction: Direction;
  digits: string;
  thousands: string;
  comma: string;
  currency: string;
  dayPeriods: [string, string];
  months: string[];
}

const arabicScript = {
  direction: 'rtl',
  digits: '٠١٢٣٤٥٦٧٨٩',
  thousands: '٬',
  comma: '،',
  currency: 'د.ع.',
} as const;

export const locales: Record<Language, Locale> = {
  ar: {
    ...arabicScript,
    name: 'العربية',
    tag: 'ar-IQ',
    dayPeriods: ['ص', 'م'],
    months: [
      'كانون الثاني',
      'شباط',
      'آذار',
      'نيسان',
      'أيار',
      'حزيران',
      'تموز',
      'آب',
      'أيلول',
      'تشرين الأول',
      'تشرين الثاني',
      'كانون الأول',
    ],
  },
  ku: {
    ...arabicScript,
    name: 'کوردی',
    tag: 'ckb-IQ',
    dayPeriods: ['پ.ن', 'د.ن'],
    months: [
      'کانوونی دووەم',
      'شوبات',
      'ئازار',
      'نیسان',
      'ئایار',
      'حوزەیران',
      'تەمووز',
      'ئاب',
      'ئەیلوول',
      'تشرینی یەکەم',
      'تشرینی دووەم',
      'کانوونی یەکەم',
    ],
  },
  en: {
    name: 'English',
    tag: 'en',
    direction: 'ltr',
    digits: '0123456789',
    thousands: ',',
    comma: ',',
    currency: 'IQD',
    dayPeriods: ['am', 'pm'],
    months: [
      'January',
      'February',
      'March',
      'April',
      'May',
      'June',
      'July',
      'August',
      'September',
      'October',
      'November',
      'December',
    ],
  },
};

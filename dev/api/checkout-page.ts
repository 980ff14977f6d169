import { readFileSync } from 'node:fs';
import {
  PAYMENT_RETURN_PATH,
  formatsFor,
  locales,
  type Language,
} from '@himma/contract';
import Mustache from 'mustache';

const template = readFileSync(
  new URL('checkout.mustache', import.meta.url),
  'utf8',
);

const wording = {
  en: {
    gateway: 'Test gateway',
    notice: 'No real money moves here.',
    to: 'Payment to Himma',
    number: 'Card number',
    expiry: 'Expiry',
    pay: 'Pay',
    decline: 'Decline',
    leave: 'Leave',
  },
  ar: {
    gateway: 'بوابة تجريبية',
    notice: 'لا تُخصم هنا أموال حقيقية.',
    to: 'دفعة إلى همّة',
    number: 'رقم البطاقة',
    expiry: 'تاريخ الانتهاء',
    pay: 'ادفع',
    decline: 'ارفض',
    leave: 'غادر',
  },
  ku: {
    gateway: 'دەروازەی تاقیکاری',
    notice: 'لێرە پارەی ڕاستەقینە نابڕدرێت.',
    to: 'پارەدان بۆ هیممەت',
    number: 'ژمارەی کارت',
    expiry: 'بەسەرچوون',
    pay: 'پارە بدە',
    decline: 'ڕەتی بکەرەوە',
    leave: 'دەربچۆ',
  },
};

export const checkoutPage = (id: string, amount: number, language: Language) =>
  Mustache.render(template, {
    id,
    words: wording[language],
    locale: locales[language],
    amount: formatsFor(language).money(amount),
    returnPath: PAYMENT_RETURN_PATH,
  });

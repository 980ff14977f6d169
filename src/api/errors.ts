import {
  FIELD_PROBLEMS,
  type ErrorReply,
  type RefusalCode,
  type RefusalDetails,
} from '@himma/contract';
import { i18n } from '../i18n';
import { en } from '../i18n/en';

export class ApiError extends Error {
  constructor(
    readonly code: RefusalCode | 'offline' | 'photos_unfinished',
    readonly details: RefusalDetails = {},
    readonly fields: Record<string, string> = {},
  ) {
    super(code);
  }
}

/** The error in a failed reply. A proxy's own page, or a code newer than this app, is a server error. */
export function errorIn(body: unknown) {
  const error = (body as Partial<ErrorReply> | null | undefined)?.error;
  return error && error.code in en.errors
    ? new ApiError(error.code, error.details, error.fields)
    : new ApiError('server_error');
}

export const hasCode = (
  error: unknown,
  ...codes: ApiError['code'][]
): error is ApiError => error instanceof ApiError && codes.includes(error.code);

/** No verdict came back, so the same request may yet succeed, or may have. */
export const isUnanswered = (error: unknown): boolean =>
  hasCode(
    error,
    'offline',
    'unavailable',
    'server_error',
    'gateway_unavailable',
  );

/** A field's problem in the reader's language, from a code such as `too_long:80`. */
export function explainProblem(problem: string) {
  const [code, limit] = problem.split(':');
  return i18n.t(
    `problems.${FIELD_PROBLEMS.find(known => known === code) ?? 'invalid'}`,
    { limit: Number(limit) },
  );
}

/** Any failure, in the reader's language. */
export function explain(error: unknown): string {
  const { t } = i18n;
  if (!(error instanceof ApiError)) {
    return t('errors.unexpected');
  }
  const {
    status = '',
    by = t('common.aColleague'),
    amount_iqd: amount = 0,
    day = '',
    retry_after = 0,
  } = error.details;
  if (error.code === 'too_often') {
    const minutes = Math.ceil(retry_after / 60);
    const wait =
      minutes > 90
        ? t('units.hours', { count: Math.ceil(minutes / 60) })
        : t('units.minutes', { count: minutes });
    return t('errors.too_often', { wait });
  }
  if (error.code === 'changed' && status in en.status) {
    const now = t(`status.${status as keyof typeof en.status}`);
    return error.details.by
      ? t('errors.changedBy', { by, now })
      : t('errors.changedTo', { now });
  }
  return t(`errors.${error.code}`, { amount, day, by });
}

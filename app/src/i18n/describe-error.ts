import { ClientError, hasErrorCode } from '@catch/client/errors';
import type { TFunction } from 'i18next';
import { DatabaseInUseError, InsecurePageError } from '../services';

export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, 'network', 'timeout', 'foreign_reply');
}

/** Says in the user's language what went wrong and what to do. */
export function describeError(error: unknown, t: TFunction): string {
  if (error instanceof DatabaseInUseError) return t('errors.databaseInUse');
  if (error instanceof InsecurePageError) return t('errors.insecurePage');
  if (!(error instanceof ClientError)) return t('errors.unexpected');
  if (error.code !== 'problem' || !error.problem) return t(`errors.client.${error.code}`);

  const { code, status, title, detail } = error.problem;
  const defaultValue = status >= 500 ? t('errors.client.problem') : (detail ?? title);
  return t(`errors.problem.${code}`, { defaultValue: '' }) || defaultValue;
}

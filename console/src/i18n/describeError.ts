import {ApiError, UnreachableError} from '@hayamimi/core';
import {t} from 'i18next';

export function describeError(error: unknown): string {
  if (!(error instanceof ApiError)) {
    return t(error instanceof UnreachableError ? 'errors.unreachable' : 'errors.unexpected');
  }
  switch (error.code) {
    case 'rate_limited':
      return t('errors.rate_limited', {
        count: Math.ceil((error.details.retryAfterSeconds || 1) / 60),
      });
    case 'invalid_code':
    case 'unauthorized':
    case 'active_limit':
    case 'condition_limit':
    case 'version_conflict':
    case 'too_large':
    case 'unavailable':
      return t(`errors.${error.code}`);
    default:
      return t('errors.unexpected');
  }
}

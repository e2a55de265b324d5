import {ApiError, UnreachableError} from '@hayamimi/core';
import {i18n} from '.';

/** Words any failure for the user, in their language. */
export function describeError(error: unknown): string {
  if (error instanceof ApiError) {
    return i18n.t(`errors.${error.code}`);
  }
  return i18n.t(error instanceof UnreachableError ? 'errors.unreachable' : 'errors.unknown');
}

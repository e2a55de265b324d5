import {getApps} from '@react-native-firebase/app';
import {getCrashlytics, recordError, setUserId} from '@react-native-firebase/crashlytics';
import type {CrashReporter} from '../types';

/** A build without Firebase's config files has no Firebase app, and then reports nothing. */
export function createCrashReporter(): CrashReporter {
  // Getting the instance is also what installs its handler for fatal errors.
  const crashlytics = getApps().length > 0 ? getCrashlytics() : null;
  return {
    setAccountId(accountId) {
      if (crashlytics) {
        void setUserId(crashlytics, accountId ?? '');
      }
    },
    recordError(error) {
      if (crashlytics) {
        recordError(crashlytics, error instanceof Error ? error : new Error(String(error)));
      } else {
        console.warn(error);
      }
    },
  };
}

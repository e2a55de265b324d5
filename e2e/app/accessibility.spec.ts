import {expectAccessible} from '../screens/inspect';
import {firstLaunch, watching} from '../screens/tours';
import {test} from '../support/test';

test.use({seed: true});

// `npm run screenshots` runs the same scan at every stop of every tour.
const scans = [
  {tour: firstLaunch, language: 'en', colorScheme: 'light'},
  {tour: watching, language: 'ja', colorScheme: 'dark'},
] as const;

for (const {tour, language, colorScheme} of scans) {
  test(`the accessibility scan finds nothing: ${tour.name}, ${colorScheme}`, ({
    backend,
    dev,
    createAccount,
    openPhone,
  }) =>
    tour({
      language,
      apiUrl: backend.apiUrl,
      dev,
      createAccount,
      openPhone: own => openPhone({...own, colorScheme}),
      look: expectAccessible,
    }));
}

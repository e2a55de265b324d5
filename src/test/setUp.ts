import {configure} from '@testing-library/react-native';
import '../../core/test/seedProperties';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Hermes lacks these, so code that needs them must fail here too.
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
delete Intl.ListFormat;

configure({asyncUtilTimeout: 30_000});

const complaints = jest.fn();
jest.spyOn(console, 'warn').mockImplementation(complaints);
jest.spyOn(console, 'error').mockImplementation(complaints);

afterEach(() => {
  const calls = complaints.mock.calls.splice(0);
  if (calls.length > 0) {
    throw new Error(
      `The test wrote to the console:\n${calls.map(call => call.join(' ')).join('\n')}`,
    );
  }
});

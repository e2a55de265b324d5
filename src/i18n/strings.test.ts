import {i18n} from '.';

const flatten = (strings, path = '') =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : flatten(value, `${path}${key}.`),
  );

const blanksIn = language =>
  Object.fromEntries(
    flatten(i18n.getResourceBundle(language, 'translation'))
      // "1 bid" may spell its number out where the other language fills it in.
      .filter(([key]) => !key.endsWith('_one'))
      .map(([key, text]) => [key, [...new Set(text.match(/{{.*?}}/g))].sort()]),
  );

test('both languages have the same strings, with the same blanks to fill', () => {
  expect(blanksIn('ja')).toEqual(blanksIn('en'));
});

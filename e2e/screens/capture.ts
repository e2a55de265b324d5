import {join} from 'node:path';
import {test} from '../support/test';
import {expectAccessible, waitUntilStable} from './inspect';
import * as tours from './tours';

const FOLDER = join(import.meta.dirname, '../../screenshots');

const SIZES = [
  {width: 360, height: 740},
  {width: 430, height: 932},
];

const phones = (['en', 'ja'] as const).flatMap(language =>
  (['light', 'dark'] as const).flatMap(colorScheme =>
    SIZES.map(size => ({language, colorScheme, ...size})),
  ),
);

test.use({seed: true});

for (const options of phones) {
  const variant = `${options.language}-${options.colorScheme}-${options.width}`;
  for (const [tourName, tour] of Object.entries(tours)) {
    test(`${variant} ${tourName}`, async ({backend, dev, createAccount, openPhone}) => {
      let count = 0;
      await tour({
        language: options.language,
        apiUrl: backend.apiUrl,
        dev,
        createAccount,
        openPhone: own => openPhone({...options, ...own, deviceScaleFactor: 2}),
        async look(phone, name) {
          const file = `${tourName}-${String(++count).padStart(2, '0')}-${name}.png`;
          await waitUntilStable(phone);
          await phone.screenshot({
            path: join(FOLDER, variant, file),
            style: '.banners {display: none}',
          });
          if (variant.startsWith('en') && options.width === 360) {
            await expectAccessible(phone, name);
          }
        },
      });
    });
  }
}

import {PROVIDERS} from '@hayamimi/core';
import type {Identity} from '../../src/services/types';
import type {DevControls} from './devControls';
import type {Ask} from './prompt';

const TITLES = {apple: 'Apple test login', google: 'Google test login'};

export const createTestLogins = (controls: DevControls, ask: Ask): Identity => ({
  providers: capabilities => PROVIDERS.filter(provider => capabilities[provider]),
  async signIn(provider) {
    const subject = await ask({
      title: TITLES[provider],
      message: 'Choose who signs in. The token is signed by a local key.',
      choices: ['tester-1', 'tester-2'],
      refusal: 'Cancel',
    });
    return subject && controls.issueIdentityToken(provider, subject);
  },
});

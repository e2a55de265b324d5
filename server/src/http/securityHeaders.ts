import type {FastifyHelmetOptions} from '@fastify/helmet';

const GOOGLE_SIGN_IN = 'https://accounts.google.com/gsi/';
const APPLE_SCRIPTS = 'https://appleid.cdn-apple.com';
const APPLE_SIGN_IN = 'https://appleid.apple.com';

/** The console runs only its own code, and that of the two sign-in providers. */
export const securityHeaders: FastifyHelmetOptions = {
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      scriptSrc: ["'self'", GOOGLE_SIGN_IN, APPLE_SCRIPTS],
      // The providers' buttons inject their styles.
      styleSrc: ["'self'", "'unsafe-inline'", GOOGLE_SIGN_IN],
      connectSrc: ["'self'", GOOGLE_SIGN_IN, APPLE_SIGN_IN],
      frameSrc: [GOOGLE_SIGN_IN, APPLE_SIGN_IN],
      imgSrc: ["'self'", 'data:'],
      fontSrc: ["'self'", 'data:'],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'none'"],
    },
  },
  // Their pop-ups report back to the page that opened them, and check where it is.
  crossOriginOpenerPolicy: {policy: 'same-origin-allow-popups'},
  referrerPolicy: {policy: 'strict-origin-when-cross-origin'},
};

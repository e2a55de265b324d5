import {createApiCall, SECOND} from '@hayamimi/core';
import axios from 'axios';
import {config} from 'zod';

// Otherwise zod tries `eval`, which the content security policy forbids and reports.
config({jitless: true});

/** The API shares the console's origin, so the browser adds the session cookie. */
export const api = createApiCall(axios.create({timeout: 30 * SECOND}));

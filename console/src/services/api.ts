import {createApiCall, SECOND} from '@hayamimi/core';
import axios from 'axios';

/** The API shares the console's origin, so the browser adds the session cookie. */
export const api = createApiCall(axios.create({timeout: 30 * SECOND}));

import {createApiCall, SECOND, type ApiCall} from '@hayamimi/core';
import axios from 'axios';
import {services} from './registry';

/** A backend slower than this counts as offline. */
const TIMEOUT_MS = 10 * SECOND;

export const apiWithToken = (token: string | null): ApiCall =>
  createApiCall(
    axios.create({
      baseURL: services().apiUrl,
      timeout: TIMEOUT_MS,
      headers: token ? {Authorization: `Bearer ${token}`} : {},
    }),
  );

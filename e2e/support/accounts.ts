import {
  createApiCall,
  endpoints,
  MARKETPLACE_IDS,
  type ApiCall,
  type Condition,
  type ConditionDraft,
} from '@hayamimi/core';
import axios from 'axios';
import {randomUUID} from 'node:crypto';

interface Session {
  accountId: string;
  token: string;
}

export interface TestAccount extends Session {
  /** The product API, as this account. */
  api: ApiCall;
  /** Active and on every marketplace, unless the draft says otherwise. */
  addCondition(draft: Partial<ConditionDraft> & {keyword: string}): Promise<Condition>;
}

const apiAt = (baseURL: string, headers = {}) =>
  createApiCall(axios.create({baseURL, headers, proxy: false}));

export function actAs(apiUrl: string, session: Session): TestAccount {
  const api = apiAt(apiUrl, {Authorization: `Bearer ${session.token}`});
  return {
    ...session,
    api,
    addCondition: draft =>
      api(endpoints.saveCondition, {
        params: {id: randomUUID()},
        body: {marketplaces: [...MARKETPLACE_IDS], ...draft, version: 0},
      }),
  };
}

export const signUp = async (apiUrl: string) =>
  actAs(apiUrl, await apiAt(apiUrl)(endpoints.createAccount));

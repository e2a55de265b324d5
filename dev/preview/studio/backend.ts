import {createApiCall, endpoints, SECOND} from '@hayamimi/core';
import {MutationCache, QueryClient, useMutation, useQuery} from '@tanstack/react-query';
import axios from 'axios';
import {controls} from '../controls';
import {useDevice} from '../useDevice';

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {queries: {refetchInterval: 2 * SECOND, retry: false}},
  mutationCache: new MutationCache({onSettled: () => queryClient.invalidateQueries()}),
});

const http = axios.create();
http.interceptors.request.use(request => {
  request.headers.setAuthorization(`Bearer ${useDevice.getState().token}`);
  return request;
});

/** The product API, as the account that the phone is signed in to. */
export const api = createApiCall(http);

function useAccountData<Data>(name: string, queryFn: () => Promise<Data>) {
  const token = useDevice(device => device.token);
  return useQuery({queryKey: [name, token], queryFn, enabled: token !== null}).data;
}

const useData = <Data>(name: string, queryFn: () => Promise<Data>) =>
  useQuery({queryKey: [name], queryFn}).data;

export const useAccount = () => useAccountData('account', () => api(endpoints.getAccount));

export const useActiveConditions = () =>
  useAccountData('conditions', () => api(endpoints.listConditions))?.conditions.filter(
    condition => condition.active,
  ) ?? [];

export const useCapabilities = () => useData('capabilities', () => api(endpoints.getCapabilities));
export const useFaults = () => useData('faults', controls.getFaults);
export const useInbox = () => useData('inbox', controls.getInbox) ?? [];
export const useServerTime = () => useData('time', controls.getTime);

/** Runs a change, then reads everything again. */
export const useChange = () =>
  useMutation({mutationFn: (change: () => Promise<unknown>) => change()});

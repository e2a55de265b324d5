import {QueryCache, QueryClient} from '@tanstack/react-query';
import {reportError} from './registry';

/** For what a screen reads on demand. What must be there offline is in the stores. */
export const queryClient = new QueryClient({
  queryCache: new QueryCache({onError: reportError}),
  defaultOptions: {
    queries: {retry: false, networkMode: 'always', refetchOnWindowFocus: false},
    mutations: {networkMode: 'always'},
  },
});

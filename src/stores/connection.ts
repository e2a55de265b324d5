import {create} from 'zustand';

export const useConnection = create(() => ({hasNetwork: true, serverAnswers: true}));

export const isOffline = ({hasNetwork, serverAnswers} = useConnection.getState()): boolean =>
  !hasNetwork || !serverAnswers;

export const useIsOffline = (): boolean => useConnection(isOffline);

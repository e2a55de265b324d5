import {SECOND} from '@hayamimi/core';
import {create} from 'zustand';

const useClockStore = create(() => ({now: Date.now(), offsetMs: 0}));

/** The server's time in epoch ms, which is right even when the phone's clock is not. */
export const serverNow = (): number => Date.now() + useClockStore.getState().offsetMs;

export function setServerTime(time: string): void {
  const now = Date.parse(time);
  useClockStore.setState({now, offsetMs: now - Date.now()});
}

/** Reads the server's time every second, and redraws only when the primitive result changes. */
export const useClock = <Value>(read: (now: number) => Value): Value =>
  useClockStore(({now}) => read(now));

export function startClock(): () => void {
  const timer = setInterval(() => useClockStore.setState({now: serverNow()}), SECOND);
  return () => clearInterval(timer);
}

import {create} from 'zustand';
import {describeError} from '../i18n/describeError';

export interface Notice {
  /** A notice replaces an earlier one on the same topic. */
  topic: string;
  /** Errors stay until they are answered. The others leave by themselves. */
  tone: 'good' | 'warning' | 'error';
  text: string;
  action?: {label: string; run(): void};
}

export const useNotices = create<{notices: Notice[]}>(() => ({notices: []}));

const without = (topic: string) =>
  useNotices.getState().notices.filter(notice => notice.topic !== topic);

export const notify = (notice: Notice) =>
  useNotices.setState({notices: [...without(notice.topic), notice]});

export const dismiss = (topic: string) => useNotices.setState({notices: without(topic)});

export const notifyOfError = (error: unknown) =>
  notify({topic: 'request', tone: 'warning', text: describeError(error)});

import {create} from 'zustand';

/** The condition that the active limit kept paused, while the user is asked what to do. */
export const useLimitPrompt = create<{conditionId: string | null}>(() => ({conditionId: null}));

export const showLimitPrompt = (conditionId: string) => useLimitPrompt.setState({conditionId});

export const closeLimitPrompt = () => useLimitPrompt.setState({conditionId: null});

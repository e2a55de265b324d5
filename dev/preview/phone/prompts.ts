import {create} from 'zustand';
import type {Ask, Prompt} from '../../device/prompt';

interface OpenPrompt extends Prompt<string> {
  answer(choice: string | null): void;
}

export const usePrompt = create<{prompt: OpenPrompt | null}>(() => ({prompt: null}));

export const ask: Ask = prompt =>
  new Promise(resolve => {
    usePrompt.getState().prompt?.answer(null);
    const answer = (chosen: string | null) => {
      usePrompt.setState({prompt: null});
      resolve(prompt.choices.find(choice => choice === chosen) ?? null);
    };
    usePrompt.setState({prompt: {...prompt, answer}});
  });

import {en} from './en';
import {ja} from './ja';

export type {Problem, Wording} from './en';

export const WORDING = {en, ja};
export type Language = keyof typeof WORDING;

/** Words a validation issue's message. One that is not a known problem is already a sentence. */
export function describeProblem(message: string, language: Language = 'en'): string {
  const known = Object.entries(WORDING[language].problems).find(([key]) => key === message);
  return known?.[1] ?? message;
}

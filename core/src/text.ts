import {z} from 'zod';

// Control codes other than tab and line breaks, and halves of a surrogate pair.
const UNPRINTABLE = /[^\P{Cc}\t\n\r]|\p{Cs}/gu;

export const removeUnprintable = (text: string): string => text.replace(UNPRINTABLE, '');

export const isPrintable = (text: string): boolean => removeUnprintable(text) === text;

export const countCharacters = (text: string): number => Array.from(text).length;

export const toSingleLine = (text: string): string => text.replace(/[\t\n\r]+/g, ' ').trim();

/** Cuts between characters, never inside one, and marks the cut. */
export function truncate(text: string, maxCharacters: number): string {
  const characters = Array.from(text);
  return characters.length <= maxCharacters
    ? text
    : `${characters.slice(0, maxCharacters - 1).join('')}…`;
}

/** Any free text that reaches the database. */
export const textSchema = (maxLength: number) =>
  z.string().trim().min(1).max(maxLength).refine(isPrintable, 'unprintable');

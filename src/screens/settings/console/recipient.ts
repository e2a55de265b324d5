import {codeRecipientSchema, type CodeRecipient} from '@hayamimi/core';

const JAPANESE_MOBILE = /^0([6-9]0\d{8})$/;

/** Reads an address or a phone number as people type it. Null when it is neither. */
export function parseRecipient(
  channel: CodeRecipient['channel'],
  typed: string,
): CodeRecipient | null {
  const text = typed.normalize('NFKC').trim();
  const to =
    channel === 'mail' ? text : text.replace(/[\s().\-−ー]/g, '').replace(JAPANESE_MOBILE, '+81$1');
  return codeRecipientSchema.safeParse({channel, to}).data ?? null;
}

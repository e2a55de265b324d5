import type {Language} from '@hayamimi/core';
import {compact} from 'es-toolkit';

const WORDS = {
  en: {
    subject: 'Your Hayamimi console code',
    advice: 'It works once, for 10 minutes. If you did not ask for it, ignore this message.',
  },
  ja: {
    subject: 'Hayamimi ウェブコンソールのコード',
    advice: '10分間、1回だけ使えます。心当たりがない場合は、このメッセージを無視してください。',
  },
};

export function codeMessage(code: string, language: Language, consoleUrl: string | undefined) {
  const {subject, advice} = WORDS[language];
  return {subject, text: compact([`${subject}: ${code}`, consoleUrl, advice]).join('\n')};
}

import {SECOND} from '@hayamimi/core';
import {createTransport} from 'nodemailer';

// Under the ten seconds after which the app gives up.
const SMTP_TIMEOUT_MS = 8 * SECOND;

export interface Message {
  /** A mail address, or a phone number in E.164 form. */
  to: string;
  /** SMS has no use for it. */
  subject: string;
  text: string;
}

/** Mail or SMS. Rejects when the message was not accepted. */
export interface MessageSender {
  send(message: Message): Promise<void>;
}

export function createSmtpSender(url: string, fromAddress: string): MessageSender {
  const transport = createTransport({
    url,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send(message) {
      await transport.sendMail({...message, from: {name: 'Hayamimi', address: fromAddress}});
    },
  };
}

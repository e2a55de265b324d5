import type {CodeRecipient} from '@hayamimi/core';
import type {Message, MessageSender} from '@hayamimi/server/consoleAccess/messageSender';
import {dateOn, type Clock} from '@hayamimi/server/runtime/clock';

type Channel = CodeRecipient['channel'];

/** Takes the mail and SMS that the server sends, for the dev panel to show. */
export class Inbox {
  /** Newest first. */
  readonly messages: (Message & {channel: Channel; sentAt: string})[] = [];

  constructor(private readonly clock: Clock) {}

  senderFor(channel: Channel): MessageSender {
    return {
      send: async message => {
        this.messages.unshift({...message, channel, sentAt: dateOn(this.clock).toISOString()});
      },
    };
  }
}

import {mdiEmailOutline} from '@mdi/js';
import {format} from 'date-fns/format';
import {useInbox} from './backend';
import {Section} from './parts';

const CHANNELS = {mail: 'Mail', sms: 'SMS'};
const SHOWN = 5;

export const Inbox = () => {
  const messages = useInbox();
  return (
    <Section icon={mdiEmailOutline} title="Mail and SMS inbox">
      {messages.length === 0 && <p>A console code sent from Settings arrives here.</p>}
      {messages.slice(0, SHOWN).map(({channel, to, subject, text, sentAt}) => (
        <article key={sentAt} className="message">
          <small>
            {CHANNELS[channel]} to {to} at {format(sentAt, 'H:mm')}
          </small>
          {subject && <strong>{subject}</strong>}
          {text}
        </article>
      ))}
    </Section>
  );
};

import {endpoints, type Capabilities, type CodeRecipient} from '@hayamimi/core';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Chip, ChipGroup} from '../../../components/Chip';
import {Field} from '../../../components/Field';
import {showError, showNotice} from '../../../components/notices';
import {TextField} from '../../../components/TextField';
import {currentLanguage} from '../../../i18n';
import {api} from '../../../services/api';
import {parseRecipient} from './recipient';

const CHANNELS = ['mail', 'sms'] as const;

const KEYBOARDS = {
  mail: {inputMode: 'email', autoComplete: 'email'},
  sms: {inputMode: 'tel', autoComplete: 'tel'},
} as const;

/** `code` is empty while there is none to send. */
export const SendCodeCard = ({code, capabilities}: {code: string; capabilities: Capabilities}) => {
  const {t} = useTranslation();
  const channels = CHANNELS.filter(name => capabilities[name]);
  const [channel, setChannel] = useState(channels[0]);
  const [typed, setTyped] = useState({mail: '', sms: ''});
  const [refused, setRefused] = useState<string | null>(null);
  const send = useMutation({
    mutationFn: (recipient: CodeRecipient) =>
      api(endpoints.sendConsoleCode, {body: {code, recipient, language: currentLanguage()}}),
    onSuccess: (_, {to}) => showNotice(t('webConsole.sent', {to})),
    onError: showError,
  });
  if (!channel) {
    return null;
  }

  const submit = () => {
    const recipient = parseRecipient(channel, typed[channel]);
    setRefused(recipient ? null : typed[channel]);
    if (recipient) {
      send.mutate(recipient);
    }
  };

  return (
    <Card>
      <Field label={t('webConsole.sendTitle')}>
        {channels.length > 1 && (
          <ChipGroup label={t('webConsole.sendTitle')}>
            {channels.map(name => (
              <Chip
                key={name}
                role="radio"
                icon={name === 'mail' ? 'email-outline' : 'message-text-outline'}
                label={t(`webConsole.${name}.name`)}
                selected={name === channel}
                onPress={() => setChannel(name)}
              />
            ))}
          </ChipGroup>
        )}
      </Field>
      <TextField
        {...KEYBOARDS[channel]}
        autoCapitalize="none"
        autoCorrect={false}
        label={t(`webConsole.${channel}.label`)}
        hint={channel === 'sms' ? t('webConsole.sms.hint') : undefined}
        error={typed[channel] === refused ? t(`webConsole.${channel}.invalid`) : undefined}
        value={typed[channel]}
        onChangeText={text => setTyped({...typed, [channel]: text})}
      />
      <Button
        variant="secondary"
        icon="send-outline"
        label={t('webConsole.send')}
        disabled={!code}
        busy={send.isPending}
        onPress={submit}
      />
    </Card>
  );
};

import {
  endpoints,
  MAX_SUPPORT_MESSAGE_LENGTH,
  supportRequestSchema,
  type SupportRequest,
} from '@hayamimi/core';
import {zodResolver} from '@hookform/resolvers/zod';
import {useMutation} from '@tanstack/react-query';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {showError} from '../../components/notices';
import {Screen} from '../../components/Screen';
import {TextField} from '../../components/TextField';
import type {ScreenProps} from '../../navigation/routes';
import {api} from '../../services/api';
import {useTier} from '../../stores/account';
import {useLeaveGuard} from '../../components/useLeaveGuard';

function messageProblem(issueCode: string) {
  if (issueCode === 'too_small') {
    return 'support.messageBlank';
  }
  return issueCode === 'too_big' ? 'support.messageTooLong' : 'core.problems.unprintable';
}

export const SupportScreen = ({navigation}: ScreenProps<'Support'>) => {
  const {t} = useTranslation();
  const isPro = useTier() === 'pro';
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(supportRequestSchema),
    defaultValues: {replyTo: '', message: ''},
  });
  const {field: replyTo} = useController({control, name: 'replyTo'});
  const {field: message} = useController({control, name: 'message'});
  const {errors, isDirty} = formState;
  const send = useMutation({
    mutationFn: (body: SupportRequest) => api(endpoints.contactSupport, {body}),
    onError: showError,
  });
  const {discardDialog} = useLeaveGuard(isDirty && !send.isSuccess);

  if (send.isSuccess) {
    return (
      <Screen scroll title={t('support.title')}>
        <EmptyState
          icon="email-check-outline"
          tone="good"
          title={t(send.data.priority ? 'support.sentAsPriority' : 'support.sent')}
          hint={t('support.sentHint', {address: send.variables.replyTo})}
          action={{label: t('common.done'), onPress: navigation.goBack}}
        />
      </Screen>
    );
  }
  const submit = handleSubmit(request => send.mutate(request));
  return (
    <Screen
      scroll
      title={t('support.title')}
      footer={<Button label={t('support.send')} busy={send.isPending} onPress={submit} />}>
      {isPro && (
        <Banner rounded tone="accent" icon="lightning-bolt" message={t('support.priorityHint')} />
      )}
      <Card>
        <TextField
          ref={replyTo.ref}
          label={t('support.replyTo')}
          hint={t('support.replyToHint')}
          error={errors.replyTo && t('webConsole.mail.invalid')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          value={replyTo.value}
          onChangeText={text => replyTo.onChange(text.trim())}
        />
        <TextField
          ref={message.ref}
          multiline
          label={t('support.message')}
          hint={t('support.messageHint')}
          error={
            errors.message &&
            t(messageProblem(errors.message.type), {max: MAX_SUPPORT_MESSAGE_LENGTH})
          }
          value={message.value}
          onChangeText={message.onChange}
        />
      </Card>
      {discardDialog}
    </Screen>
  );
};

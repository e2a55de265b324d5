import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Dialog} from '../../components/Dialog';
import {EmptyState} from '../../components/EmptyState';
import {showError} from '../../components/notices';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import type {ScreenProps} from '../../navigation/routes';
import {deleteAccount, useAccount} from '../../stores/account';
import {Group} from '../../components/Group';
import {linkedProviders, PROVIDER_NAMES} from './providers';

export const DeleteAccountScreen = ({navigation}: ScreenProps<'DeleteAccount'>) => {
  const {t} = useTranslation();
  // Read once: the steps left to the user must stay on screen after the account is gone.
  const [account] = useState(useAccount.getState().account);
  const [confirming, setConfirming] = useState(false);
  const close = () => setConfirming(false);
  const deletion = useMutation({mutationFn: deleteAccount, onError: showError, onSettled: close});
  const linked = account ? linkedProviders(account) : [];
  const subscribed = Boolean(account?.proExpiresAt);

  const footer = deletion.isSuccess ? (
    <Button label={t('common.done')} onPress={navigation.goBack} />
  ) : (
    <Button variant="danger" label={t('account.delete.ask')} onPress={() => setConfirming(true)} />
  );
  return (
    <Screen scroll title={t('account.delete.title')} footer={footer}>
      {deletion.isSuccess ? (
        <EmptyState
          icon="check"
          tone="good"
          title={t('account.delete.done')}
          hint={t('account.delete.doneHint')}
        />
      ) : (
        <EmptyState
          icon="trash-can-outline"
          tone="error"
          title={t('account.delete.headline')}
          hint={t('account.delete.effect')}
        />
      )}
      {(subscribed || linked.length > 0) && (
        <Group title={t('account.delete.yourSteps')}>
          {subscribed && (
            <Row
              icon="credit-card-off-outline"
              label={t('account.delete.cancelPlan')}
              hint={t('account.delete.cancelPlanHint')}
            />
          )}
          {linked.map(provider => (
            <Row
              key={provider}
              icon={provider}
              label={t('account.delete.revoke', {provider: PROVIDER_NAMES[provider]})}
              hint={t(`account.delete.revokeSteps.${provider}`)}
            />
          ))}
        </Group>
      )}
      <Dialog
        visible={confirming}
        title={t('account.delete.question')}
        message={t('account.delete.noUndo')}
        onClose={close}
        actions={[
          {
            label: t('account.delete.confirm'),
            variant: 'danger',
            busy: deletion.isPending,
            onPress: deletion.mutate,
          },
          {label: t('common.cancel'), variant: 'plain', onPress: close},
        ]}
      />
    </Screen>
  );
};

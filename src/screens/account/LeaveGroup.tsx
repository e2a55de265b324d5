import type {Account} from '@hayamimi/core';
import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog} from '../../components/Dialog';
import {Group} from '../../components/Group';
import {showError, showNotice} from '../../components/notices';
import {Row} from '../../components/Row';
import {signOut} from '../../stores/account';
import {sendEdits} from '../../stores/conditions';
import {linkedProviders} from './providers';

export const LeaveGroup = ({account}: {account: Account}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [confirming, setConfirming] = useState(false);
  const close = () => setConfirming(false);
  const leave = useMutation({
    // Signing out clears the edit queue, so the queue must reach the server first.
    mutationFn: () => sendEdits().then(signOut),
    onSuccess: () => showNotice(t('account.signOut.done')),
    onError: showError,
    onSettled: close,
  });
  // Nobody could sign in to an unlinked account again, so it can only be deleted.
  const canReturn = linkedProviders(account).length > 0;
  const label = t('account.signOut.label');

  return (
    <>
      <Group>
        {canReturn && <Row icon="logout" label={label} onPress={() => setConfirming(true)} />}
        <Row
          chevron
          danger
          icon="trash-can-outline"
          label={t('account.delete.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Group>
      <Dialog
        visible={confirming}
        title={t('account.signOut.question')}
        message={t('account.signOut.effect')}
        onClose={close}
        actions={[
          {label, busy: leave.isPending, onPress: leave.mutate},
          {label: t('common.cancel'), variant: 'plain', onPress: close},
        ]}
      />
    </>
  );
};

import {PROVIDERS} from '@hayamimi/core';
import {mdiAccountCircleOutline, mdiAccountRemoveOutline, mdiLogout} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../components/Button';
import {Menu, MenuAction, MenuNote} from '../components/Menu';
import {untilSaved} from '../conditions/store';
import {notifyOfError} from '../stores/notices';
import {signOut, useSession} from '../stores/session';
import {DeleteAccountDialog} from './DeleteAccountDialog';

export const AccountMenu = () => {
  const {t} = useTranslation();
  const session = useSession();
  const [isDeleting, setDeleting] = useState(false);
  if (session.status !== 'signedIn') {
    return null;
  }
  const {account} = session;
  const list = PROVIDERS.filter(provider => account.providerLinks[provider])
    .map(provider => t(`providers.${provider}`))
    .join(t('listSeparator'));

  return (
    <>
      <Menu
        align="end"
        trigger={<IconButton icon={mdiAccountCircleOutline} label={t('account.title')} />}>
        <MenuNote>{list ? t('account.linked', {list}) : t('account.unlinked')}</MenuNote>
        <MenuAction
          icon={mdiLogout}
          onSelect={() => untilSaved().then(signOut).catch(notifyOfError)}>
          {t('account.signOut')}
        </MenuAction>
        <MenuAction icon={mdiAccountRemoveOutline} isDangerous onSelect={() => setDeleting(true)}>
          {t('account.delete')}
        </MenuAction>
      </Menu>
      {isDeleting && <DeleteAccountDialog account={account} onClose={() => setDeleting(false)} />}
    </>
  );
};

import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {OfflineBanner} from '../../components/Banner';
import {Group} from '../../components/Group';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {Tag} from '../../components/Tag';
import {useAccount} from '../../stores/account';
import {AccountGroup} from '../account/AccountGroup';
import {LeaveGroup} from '../account/LeaveGroup';
import {About} from './About';
import {AccountPlaceholder} from './AccountPlaceholder';
import {ConsoleGroup} from './console/ConsoleGroup';
import {NotificationsGroup} from './notifications/NotificationsGroup';
import {PlanCard} from './PlanCard';

export const SettingsScreen = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const account = useAccount(state => state.account);
  return (
    <Screen isTab scroll title={t('common.tabs.Settings')} banner={<OfflineBanner />}>
      {account && (
        <>
          <PlanCard account={account} />
          <AccountGroup account={account} />
          <NotificationsGroup saved={account.notifications} />
          <ConsoleGroup sessionCount={account.consoleSessionCount} />
        </>
      )}
      {!account && <AccountPlaceholder />}
      <Group title={t('settings.help')}>
        <Row
          chevron
          icon="lifebuoy"
          label={t('support.title')}
          trailing={account?.tier === 'pro' && <Tag tone="accent" label={t('support.priority')} />}
          onPress={() => navigation.navigate('Support')}
        />
        <Row
          chevron
          icon="file-document-outline"
          label={t('legal.terms.title')}
          onPress={() => navigation.navigate('Legal', {page: 'terms'})}
        />
        <Row
          chevron
          icon="shield-lock-outline"
          label={t('legal.privacy.title')}
          onPress={() => navigation.navigate('Legal', {page: 'privacy'})}
        />
      </Group>
      {account && <LeaveGroup account={account} />}
      <About accountId={account?.id} />
    </Screen>
  );
};

import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {showError} from '../../components/notices';
import {useAccount} from '../../stores/account';
import {askForNotifications, usePermission} from '../../stores/permission';
import {RefusalBanner} from '../conditions/RefusalBanner';

const AlertsOffBanner = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const permission = usePermission(state => state.permission);
  const isMuted = useAccount(state => state.account?.notifications.enabled === false);

  if (permission === 'denied' || permission === 'unasked') {
    return (
      <Banner
        icon="bell-off-outline"
        message={t('watch.notificationsOff')}
        action={{
          label: t(permission === 'denied' ? 'watch.openSettings' : 'watch.turnOn'),
          onPress: () => askForNotifications().catch(showError),
        }}
      />
    );
  }
  return (
    isMuted && (
      <Banner
        icon="bell-off-outline"
        tone="accent"
        message={t('watch.notificationsOff')}
        action={{
          label: t('watch.change'),
          onPress: () => navigation.navigate('Tabs', {screen: 'Settings'}),
        }}
      />
    )
  );
};

export const WatchBanners = () => (
  <>
    <AlertsOffBanner />
    <RefusalBanner />
  </>
);

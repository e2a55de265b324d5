import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {showError} from '../../../components/notices';
import {services} from '../../../services/registry';
import {useAccount} from '../../../stores/account';
import {askForNotifications, usePermission} from '../../../stores/permission';

/** Says what stands between a match and an alert on this phone, if anything does. */
export const DeliveryWarning = () => {
  const {t} = useTranslation();
  const permission = usePermission(state => state.permission);
  const serverCannotPush = useAccount(state => state.capabilities?.push === false);

  if (permission !== 'granted') {
    return (
      <Banner
        rounded
        icon="bell-off-outline"
        message={t('notifications.blocked')}
        action={{
          label: t('notifications.allow'),
          onPress: () => askForNotifications().catch(showError),
        }}
      />
    );
  }
  return (
    (serverCannotPush || !services().push) && (
      <Banner rounded icon="information-outline" message={t('notifications.onlyWhileOpen')} />
    )
  );
};

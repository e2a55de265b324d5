import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {showError} from '../../components/notices';
import {Loading, Skeleton} from '../../components/Skeleton';
import {refreshAccount, useAccount} from '../../stores/account';

/** The loading and error states of the settings that need the account. */
export const AccountPlaceholder = () => {
  const {t} = useTranslation();
  const error = useAccount(state => state.accountError);
  return error ? (
    <Banner
      rounded
      icon="cloud-alert-outline"
      message={t('settings.loadFailed')}
      action={{label: t('common.retry'), onPress: () => refreshAccount().catch(showError)}}
    />
  ) : (
    <Loading>
      {Array.from({length: 2}, (_, index) => (
        <Card key={index}>
          <Skeleton width="55%" height={28} />
          <Skeleton height={18} />
          <Skeleton height={48} />
        </Card>
      ))}
    </Loading>
  );
};

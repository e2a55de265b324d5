import {useTranslation} from 'react-i18next';
import {describeLapse} from '../../alerts/wordPush';
import {Dialog} from '../../components/Dialog';
import {navigationRef, openWatch} from '../../navigation/navigationRef';
import {useAccount} from '../../stores/account';
import {useShown} from '../../stores/shown';

/** Tells the user once that Pro has ended, whether or not the push reached them. */
export const LapseDialog = () => {
  const {t} = useTranslation();
  const lapse = useAccount(({account}) => (account?.tier === 'free' ? account.lapse : null));
  const shownAt = useShown(state => state.lapseAt);
  if (!lapse || lapse.at === shownAt) {
    return null;
  }

  const closeThen = (next?: () => void) => () => {
    useShown.setState({lapseAt: lapse.at});
    next?.();
  };

  return (
    <Dialog
      visible
      icon="timer-sand-complete"
      title={t('alerts.lapseTitle')}
      message={describeLapse(lapse.pausedCount)}
      onClose={closeThen()}
      actions={[
        {
          label: t('conditions.seePlans'),
          onPress: closeThen(() => navigationRef.navigate('Paywall')),
        },
        {
          label: t('conditions.reviewAll'),
          variant: 'secondary',
          onPress: closeThen(() => openWatch('conditions')),
        },
        {label: t('common.close'), variant: 'plain', onPress: closeThen()},
      ]}
    />
  );
};

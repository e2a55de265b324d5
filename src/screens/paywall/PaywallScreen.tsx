import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import type {ScreenProps} from '../../navigation/routes';
import {services} from '../../services/registry';
import {useAccount, useTier} from '../../stores/account';
import {Benefits} from './Benefits';
import {Checkout} from './Checkout';

export const PaywallScreen = ({route, navigation}: ScreenProps<'Paywall'>) => {
  const {t} = useTranslation();
  const isPro = useTier() === 'pro';
  const serverCannotCheck = useAccount(state => state.capabilities?.purchases === false);
  const wantedAnalysis = route.params?.then;
  const {billing} = services();

  useEffect(() => {
    if (isPro && wantedAnalysis) {
      navigation.replace('PriceAnalysis', wantedAnalysis);
    }
  }, [isPro, wantedAnalysis, navigation]);

  if (isPro) {
    return (
      <Screen scroll title={t('settings.plan.pro')}>
        <EmptyState
          icon="lightning-bolt"
          title={t('paywall.welcome')}
          hint={t('paywall.welcomeHint')}
          action={{label: t('common.done'), onPress: navigation.goBack}}
        />
      </Screen>
    );
  }
  // Never take a payment that the server could not turn into Pro.
  if (!billing || serverCannotCheck) {
    return (
      <Screen scroll title={t('settings.plan.pro')}>
        <Benefits />
        <Banner rounded icon="cart-off" message={t('paywall.notForSale')} />
      </Screen>
    );
  }
  return <Checkout billing={billing} />;
};

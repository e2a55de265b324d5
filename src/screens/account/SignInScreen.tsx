import type {AccountChoice, Provider} from '@hayamimi/core';
import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {Banner, OfflineBanner} from '../../components/Banner';
import {EmptyState} from '../../components/EmptyState';
import {showError, showNotice} from '../../components/notices';
import {Screen} from '../../components/Screen';
import type {ScreenProps} from '../../navigation/routes';
import {useAccount} from '../../stores/account';
import {KeepAccountSheet} from './KeepAccountSheet';
import {keepAccount, linkProvider} from './linking';
import {ProviderButton} from './ProviderButton';
import {PROVIDER_NAMES, useOfferedProviders} from './providers';

const isUnused = ({conditionCount, proSource, dropsLinks}: AccountChoice) =>
  conditionCount === 0 && proSource === 'none' && dropsLinks.length === 0;

/** A new phone's own account holds nothing yet, so there is nothing to choose between. */
async function signIn(provider: Provider) {
  const result = await linkProvider(provider);
  if (result.status === 'conflict' && isUnused(result.current)) {
    await keepAccount(result, 'other');
    return {status: 'restored' as const};
  }
  return result;
}

export const SignInScreen = ({navigation}: ScreenProps<'SignIn'>) => {
  const {t} = useTranslation();
  const providers = useOfferedProviders();
  const serverIsKnown = useAccount(state => state.capabilities !== null);
  const attempt = useMutation({
    mutationFn: signIn,
    onSuccess({status}, provider) {
      if (status === 'restored' || status === 'linked') {
        showNotice(t(`account.signIn.${status}`, {provider: PROVIDER_NAMES[provider]}));
        navigation.goBack();
      }
    },
    onError: showError,
  });

  const buttons = providers.map(provider => (
    <ProviderButton
      key={provider}
      provider={provider}
      disabled={attempt.isPending}
      onPress={() => attempt.mutate(provider)}
    />
  ));
  return (
    <Screen
      scroll
      title={t('account.signIn.title')}
      banner={<OfflineBanner />}
      footer={buttons.length > 0 && buttons}>
      {serverIsKnown && buttons.length === 0 && (
        <Banner rounded icon="information-outline" message={t('account.signIn.unavailable')} />
      )}
      <EmptyState
        icon="cellphone-arrow-down"
        title={t('account.signIn.headline')}
        hint={t('account.signIn.hint')}
      />
      {attempt.data?.status === 'conflict' && attempt.variables && (
        <KeepAccountSheet
          conflict={attempt.data}
          provider={attempt.variables}
          onClose={attempt.reset}
          onMerged={navigation.goBack}
        />
      )}
    </Screen>
  );
};

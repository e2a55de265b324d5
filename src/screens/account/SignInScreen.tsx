import type {AccountChoice, Provider} from '@hayamimi/core';
import {useMutation, useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {Banner, ErrorBanner, OfflineBanner} from '../../components/Banner';
import {EmptyState} from '../../components/EmptyState';
import {showError, showNotice} from '../../components/notices';
import {Screen} from '../../components/Screen';
import {Loading, Skeleton} from '../../components/Skeleton';
import type {ScreenProps} from '../../navigation/routes';
import {refreshCapabilities} from '../../stores/account';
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

/** Replaces the buttons while the server's providers are loading, failed to load, or are none. */
const NoProviders = () => {
  const {t} = useTranslation();
  const {data, error, refetch} = useQuery({
    queryKey: ['capabilities'],
    queryFn: refreshCapabilities,
    gcTime: 0,
  });
  if (data) {
    return <Banner rounded icon="information-outline" message={t('account.signIn.unavailable')} />;
  }
  return error ? (
    <ErrorBanner error={error} onRetry={refetch} />
  ) : (
    <Loading>
      <Skeleton height={48} />
      <Skeleton height={48} />
    </Loading>
  );
};

export const SignInScreen = ({navigation}: ScreenProps<'SignIn'>) => {
  const {t} = useTranslation();
  const providers = useOfferedProviders();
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
      footer={buttons.length > 0 ? buttons : <NoProviders />}>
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

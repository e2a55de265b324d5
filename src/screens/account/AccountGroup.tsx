import {PROVIDERS, type Account} from '@hayamimi/core';
import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {showError, showNotice} from '../../components/notices';
import {Row} from '../../components/Row';
import {Tag} from '../../components/Tag';
import {Group} from '../../components/Group';
import {KeepAccountSheet} from './KeepAccountSheet';
import {linkProvider} from './linking';
import {linkedProviders, PROVIDER_NAMES, useOfferedProviders} from './providers';

export const AccountGroup = ({account}: {account: Account}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const offered = useOfferedProviders();
  const linked = linkedProviders(account);
  const link = useMutation({
    mutationFn: linkProvider,
    onSuccess({status}, provider) {
      if (status === 'linked') {
        showNotice(t('account.nowLinked', {provider: PROVIDER_NAMES[provider]}));
      }
    },
    onError: showError,
  });

  const warning = <Banner rounded icon="alert-outline" message={t('account.unlinkedWarning')} />;
  return (
    <>
      <Group title={t('account.title')} notice={linked.length === 0 && warning}>
        {PROVIDERS.map(provider =>
          linked.includes(provider) ? (
            <Row
              key={provider}
              icon={provider}
              label={PROVIDER_NAMES[provider]}
              trailing={<Tag tone="good" icon="check" label={t('account.linked')} />}
            />
          ) : (
            offered.includes(provider) && (
              <Row
                key={provider}
                chevron
                icon={provider}
                label={t('account.link', {provider: PROVIDER_NAMES[provider]})}
                disabled={link.isPending}
                onPress={() => link.mutate(provider)}
              />
            )
          ),
        )}
        {linked.length === 0 && (
          <Row
            chevron
            icon="login"
            label={t('account.haveAccount')}
            onPress={() => navigation.navigate('SignIn')}
          />
        )}
      </Group>
      {link.data?.status === 'conflict' && link.variables && (
        <KeepAccountSheet conflict={link.data} provider={link.variables} onClose={link.reset} />
      )}
    </>
  );
};

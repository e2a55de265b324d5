import {endpoints} from '@hayamimi/core';
import {useMutation} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card, Divider} from '../../../components/Card';
import {EmptyState, ErrorState} from '../../../components/EmptyState';
import {Field} from '../../../components/Field';
import {Screen} from '../../../components/Screen';
import {Loading, Skeleton} from '../../../components/Skeleton';
import {Text} from '../../../components/Text';
import type {ScreenProps} from '../../../navigation/routes';
import {api} from '../../../services/api';
import {useAccount} from '../../../stores/account';
import {useClock} from '../../../stores/clock';
import {CodeCells} from './CodeCells';
import {Countdown} from './Countdown';
import {SendCodeCard} from './SendCodeCard';

export const ConsoleCodeScreen = ({navigation}: ScreenProps<'ConsoleCode'>) => {
  const {t} = useTranslation();
  const capabilities = useAccount(state => state.capabilities);
  const sessionCount = useAccount(state => state.account?.consoleSessionCount ?? 0);
  const issue = useMutation({
    mutationFn: async () => ({...(await api(endpoints.issueConsoleCode)), sessionCount}),
  });
  const {mutate: issueCode, data: issued} = issue;
  const expired = useClock(now => !!issued && Date.parse(issued.expiresAt) <= now);
  const code = issued && !expired ? issued.code : '';

  useEffect(() => issueCode(), [issueCode]);

  if (issued && sessionCount > issued.sessionCount) {
    return (
      <Screen scroll title={t('webConsole.title')}>
        <EmptyState
          icon="monitor-shimmer"
          tone="good"
          title={t('webConsole.signedIn')}
          hint={t('webConsole.signedInHint')}
          action={{label: t('common.done'), onPress: navigation.goBack}}
        />
      </Screen>
    );
  }
  if (issue.isError) {
    return (
      <Screen scroll title={t('webConsole.title')}>
        <ErrorState error={issue.error} onRetry={issueCode} />
      </Screen>
    );
  }
  return (
    <Screen scroll title={t('webConsole.title')}>
      <Card>
        <Text color="textMuted">{t('webConsole.intro')}</Text>
        <Divider />
        <Field label={t('webConsole.openStep')}>
          <Text variant="title" color="accentText" selectable>
            {capabilities?.consoleUrl}
          </Text>
        </Field>
        <Field label={t('webConsole.typeStep')}>
          {issued ? (
            <>
              <CodeCells code={code} />
              <Countdown expiresAt={issued.expiresAt} />
            </>
          ) : (
            <Loading>
              <Skeleton height={52} />
              <Skeleton width="60%" height={18} />
            </Loading>
          )}
        </Field>
        <Button
          variant={expired ? 'primary' : 'secondary'}
          icon="refresh"
          label={t('webConsole.newCode')}
          disabled={!issued}
          onPress={issueCode}
        />
      </Card>
      {capabilities && <SendCodeCard code={code} capabilities={capabilities} />}
    </Screen>
  );
};

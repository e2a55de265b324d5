import {endpoints} from '@hayamimi/core';
import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {showError, showNotice} from '../../../components/notices';
import {Row} from '../../../components/Row';
import {api} from '../../../services/api';
import {refreshAccount} from '../../../stores/account';
import {Group} from '../../../components/Group';

export const ConsoleGroup = ({sessionCount}: {sessionCount: number}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const endSessions = useMutation({
    mutationFn: () => api(endpoints.endConsoleSessions).then(refreshAccount),
    onSuccess: () => showNotice(t('webConsole.sessionsEnded')),
    onError: showError,
  });
  return (
    <Group title={t('webConsole.title')}>
      <Row
        chevron
        icon="monitor"
        label={t('webConsole.code')}
        hint={t('webConsole.codeHint')}
        onPress={() => navigation.navigate('ConsoleCode')}
      />
      {sessionCount > 0 && (
        <Row
          icon="monitor-off"
          label={t('webConsole.endSessions')}
          hint={t('webConsole.sessions', {count: sessionCount})}
          disabled={endSessions.isPending}
          onPress={endSessions.mutate}
        />
      )}
    </Group>
  );
};

import {endpoints, type NotificationSettings} from '@hayamimi/core';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {showError, showNotice} from '../../../components/notices';
import {Row, SwitchRow} from '../../../components/Row';
import {Text} from '../../../components/Text';
import {api} from '../../../services/api';
import {services} from '../../../services/registry';
import {setAccount} from '../../../stores/account';
import {usePermission} from '../../../stores/permission';
import {Group} from '../../../components/Group';
import {DeliveryWarning} from './DeliveryWarning';
import {QuietHoursSheet} from './QuietHoursSheet';

const USUAL_NIGHT = {start: '23:00', end: '07:00'};

export const NotificationsGroup = ({saved}: {saved: NotificationSettings}) => {
  const {t} = useTranslation();
  const allowed = usePermission(state => state.permission === 'granted');
  const [editingHours, setEditingHours] = useState(false);

  const save = useMutation({
    mutationFn: (body: NotificationSettings) => api(endpoints.saveNotificationSettings, {body}),
    onSuccess: setAccount,
    // Quick taps are saved in the order they were made.
    scope: {id: 'notificationSettings'},
  });
  const sendTest = useMutation({
    mutationFn: () => api(endpoints.sendTestAlert),
    onSuccess: () => showNotice(t('notifications.testSent')),
    onError: showError,
    scope: {id: 'notificationSettings'},
  });

  const {enabled, quietHours} = save.isPending ? save.variables : saved;
  const withChange = (change: Partial<NotificationSettings>) => ({
    enabled,
    quietHours,
    timeZone: services().locale.timeZone(),
    ...change,
  });
  const toggle = (change: Partial<NotificationSettings>) =>
    save.mutate(withChange(change), {onError: showError});

  return (
    <>
      <Group title={t('notifications.title')} notice={enabled && <DeliveryWarning />}>
        <SwitchRow
          icon={enabled ? 'bell-ring-outline' : 'bell-off-outline'}
          label={t('notifications.alerts')}
          hint={enabled ? undefined : t('notifications.offHint')}
          value={enabled}
          onChange={on => toggle({enabled: on})}
        />
        {enabled && (
          <SwitchRow
            icon="weather-night"
            label={t('notifications.quietHours')}
            hint={t('notifications.quietHint')}
            value={quietHours !== null}
            onChange={on => toggle({quietHours: on ? USUAL_NIGHT : null})}
          />
        )}
        {enabled && quietHours && (
          <Row
            chevron
            icon="clock-outline"
            label={t('notifications.schedule')}
            trailing={<Text color="textMuted">{`${quietHours.start} – ${quietHours.end}`}</Text>}
            onPress={() => setEditingHours(true)}
          />
        )}
        {enabled && (
          <Row
            icon="send-outline"
            label={t('notifications.sendTest')}
            disabled={!allowed || sendTest.isPending}
            onPress={sendTest.mutate}
          />
        )}
      </Group>
      {editingHours && (
        <QuietHoursSheet
          initial={quietHours ?? USUAL_NIGHT}
          onSave={hours => save.mutateAsync(withChange({quietHours: hours}))}
          onClose={() => setEditingHours(false)}
        />
      )}
    </>
  );
};

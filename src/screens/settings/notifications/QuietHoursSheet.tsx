import type {NotificationSettings} from '@hayamimi/core';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {FieldError} from '../../../components/Field';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {describeError} from '../../../i18n/describeError';
import {radius, space, themedStyles} from '../../../theme';
import {TimeGrid} from './TimeGrid';

type QuietHours = NonNullable<NotificationSettings['quietHours']>;

const EDGES = ['start', 'end'] as const;

interface Props {
  initial: QuietHours;
  onSave(hours: QuietHours): Promise<unknown>;
  onClose(): void;
}

export const QuietHoursSheet = ({initial, onSave, onClose}: Props) => {
  const styles = useStyles();
  const {t} = useTranslation();
  const [hours, setHours] = useState(initial);
  const [editing, setEditing] = useState<keyof QuietHours>('start');
  const save = useMutation({mutationFn: () => onSave(hours), onSuccess: onClose});
  const isEmpty = hours.start === hours.end;
  const error = isEmpty ? t('notifications.sameTime') : save.error && describeError(save.error);

  const footer = (
    <>
      {!!error && <FieldError>{error}</FieldError>}
      <Button
        label={t('common.save')}
        disabled={isEmpty}
        busy={save.isPending}
        onPress={save.mutate}
      />
    </>
  );
  return (
    <Sheet visible title={t('notifications.quietHours')} footer={footer} onClose={onClose}>
      <View role="tablist" style={styles.edges}>
        {EDGES.map(edge => (
          <Touchable
            key={edge}
            role="tab"
            aria-selected={edge === editing}
            onPress={() => setEditing(edge)}
            style={[styles.edge, edge === editing && styles.editing]}>
            <Text variant="detail" color="textMuted">
              {t(`notifications.${edge}`)}
            </Text>
            <Text variant="headline" color={edge === editing ? 'accentText' : 'text'}>
              {hours[edge]}
            </Text>
          </Touchable>
        ))}
      </View>
      <TimeGrid time={hours[editing]} onChange={time => setHours({...hours, [editing]: time})} />
    </Sheet>
  );
};

const useStyles = themedStyles(colors => ({
  edges: {flexDirection: 'row', gap: space.md},
  edge: {
    flex: 1,
    alignItems: 'center',
    padding: space.sm,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  editing: {borderColor: colors.accent, backgroundColor: colors.accentSoft},
}));

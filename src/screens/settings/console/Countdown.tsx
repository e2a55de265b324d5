import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FieldError} from '../../../components/Field';
import {Tag} from '../../../components/Tag';
import {Text} from '../../../components/Text';
import {formatTimeLeft} from '../../../i18n/time';
import {useClock} from '../../../stores/clock';
import {space} from '../../../theme';

export const Countdown = ({expiresAt}: {expiresAt: string}) => {
  const {t} = useTranslation();
  const leftMs = useClock(now => Math.max(0, Date.parse(expiresAt) - now));
  return leftMs === 0 ? (
    <FieldError>{t('webConsole.expired')}</FieldError>
  ) : (
    <View style={styles.line}>
      <Text variant="detail" color="textMuted" style={styles.warning}>
        {t('webConsole.keepPrivate')}
      </Text>
      <Tag icon="timer-outline" tone="accent" label={formatTimeLeft(leftMs)} />
    </View>
  );
};

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'flex-start', gap: space.sm, marginTop: space.xs},
  warning: {flex: 1},
});

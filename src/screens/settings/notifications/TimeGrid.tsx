import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Field} from '../../../components/Field';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {BAR_FONT_SCALE, radius, themedStyles, TOUCH_TARGET} from '../../../theme';

const twoDigitSteps = (length: number, step: number) =>
  Array.from({length}, (_, index) => String(index * step).padStart(2, '0'));

const HOURS = twoDigitSteps(24, 1);
const MINUTES = twoDigitSteps(6, 10);

/** Picks an `HH:MM` time in two taps. */
export const TimeGrid = ({time, onChange}: {time: string; onChange(time: string): void}) => {
  const {t} = useTranslation();
  const [hour, minute] = time.split(':');
  return (
    <>
      <Numbers
        label={t('notifications.hour')}
        options={HOURS}
        chosen={hour}
        onChoose={chosen => onChange(`${chosen}:${minute}`)}
      />
      <Numbers
        label={t('notifications.minute')}
        options={MINUTES}
        chosen={minute}
        onChoose={chosen => onChange(`${hour}:${chosen}`)}
      />
    </>
  );
};

interface NumbersProps {
  label: string;
  options: string[];
  chosen: string | undefined;
  onChoose(option: string): void;
}

const Numbers = ({label, options, chosen, onChoose}: NumbersProps) => {
  const styles = useStyles();
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map(option => (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === chosen}
            onPress={() => onChoose(option)}
            style={[styles.cell, option === chosen && styles.chosen]}>
            <Text
              bold={option === chosen}
              color={option === chosen ? 'onPrimary' : 'text'}
              maxFontSizeMultiplier={BAR_FONT_SCALE}>
              {option}
            </Text>
          </Touchable>
        ))}
      </View>
    </Field>
  );
};

const useStyles = themedStyles(colors => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap'},
  cell: {
    width: '16.6%',
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  chosen: {backgroundColor: colors.primary},
}));

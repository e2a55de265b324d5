import {CONSOLE_CODE_LENGTH} from '@hayamimi/core';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {CodeField} from 'react-native-confirmation-code-field';
import {Text} from '../../../components/Text';
import {BAR_FONT_SCALE, radius, space, themedStyles} from '../../../theme';

export const CodeCells = ({code}: {code: string}) => {
  const styles = useStyles();
  const {t} = useTranslation();
  return (
    <CodeField
      readOnly
      aria-label={t('webConsole.code')}
      autoComplete="off"
      value={code}
      cellCount={CONSOLE_CODE_LENGTH}
      textInputStyle={styles.input}
      rootStyle={styles.cells}
      renderCell={({index, symbol}) => (
        <View
          key={index}
          aria-hidden
          style={[styles.cell, index === CONSOLE_CODE_LENGTH / 2 && styles.secondHalf]}>
          <Text variant="headline" maxFontSizeMultiplier={BAR_FONT_SCALE}>
            {symbol}
          </Text>
        </View>
      )}
    />
  );
};

const useStyles = themedStyles(colors => ({
  cells: {gap: space.xs},
  // It lies over the cells, for screen readers and for copying.
  input: {color: 'transparent'},
  cell: {
    flex: 1,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.fill,
  },
  secondHalf: {marginLeft: space.sm},
}));

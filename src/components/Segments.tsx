import {View} from 'react-native';
import {BAR_FONT_SCALE, radius, space, themedStyles, TOUCH_TARGET} from '../theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props<Value extends string> {
  options: readonly Value[];
  value: Value;
  labelOf(option: Value): string;
  onChange(option: Value): void;
}

export const Segments = <Value extends string>({
  options,
  value,
  labelOf,
  onChange,
}: Props<Value>) => {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map(option => (
        <Touchable
          key={option}
          role="tab"
          aria-selected={option === value}
          onPress={() => onChange(option)}
          style={styles.target}>
          <View style={[styles.segment, option === value && styles.selected]}>
            <Text
              variant="detail"
              bold
              color={option === value ? 'text' : 'textMuted'}
              numberOfLines={1}
              maxFontSizeMultiplier={BAR_FONT_SCALE}>
              {labelOf(option)}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  track: {flexDirection: 'row', borderRadius: radius.card, backgroundColor: colors.fill},
  target: {flex: 1, minHeight: TOUCH_TARGET, padding: space.xs},
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
  },
  selected: {backgroundColor: colors.raised, boxShadow: `0 1px 3px ${colors.shadow}`},
}));

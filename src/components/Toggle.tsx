import type {PropsWithChildren} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import Animated from 'react-native-reanimated';
import {radius, space, themedStyles, TOUCH_TARGET} from '../theme';
import {Touchable} from './Touchable';

const TRAVEL = 20;
const SLIDE = {transitionProperty: 'transform', transitionDuration: 140} as const;

export interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A switch with a full-size target, which includes its children. It moves only when `value` does. */
export const Toggle = (props: PropsWithChildren<ToggleProps>) => {
  const {label, hint, value, onChange, disabled, style, children} = props;
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.target, style]}>
      {children}
      <View style={[styles.track, value && styles.trackOn]}>
        <Animated.View
          style={[styles.thumb, SLIDE, {transform: [{translateX: value ? TRAVEL : 0}]}]}
        />
      </View>
    </Touchable>
  );
};

const useStyles = themedStyles(colors => ({
  target: {minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: space.md},
  track: {width: 50, padding: 3, borderRadius: radius.pill, backgroundColor: colors.outline},
  trackOn: {backgroundColor: colors.primary},
  thumb: {width: 24, height: 24, borderRadius: radius.pill, backgroundColor: colors.surface},
}));

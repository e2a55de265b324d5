import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type DimensionValue} from 'react-native';
import Animated, {useReducedMotion} from 'react-native-reanimated';
import {radius, space, themedStyles} from '../theme';

const PULSE = {
  animationName: {to: {opacity: 0.55}},
  animationDuration: 700,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

/** A grey block in the place of something that is loading. */
export const Skeleton = ({width, height}: {width?: DimensionValue; height: number}) => (
  <View style={[useStyles().block, {width, height}]} />
);

/** Makes the skeletons inside it pulse, and tells screen readers that something is loading. */
export const Loading = ({children}: PropsWithChildren) => {
  const styles = useStyles();
  const {t} = useTranslation();
  const isStill = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      testID="skeletons"
      aria-label={t('common.loading')}
      style={[styles.group, !isStill && PULSE]}>
      {children}
    </Animated.View>
  );
};

const useStyles = themedStyles(colors => ({
  block: {borderRadius: radius.control, backgroundColor: colors.fill},
  group: {gap: space.md},
}));

import {useEffect, useState, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, View, type DimensionValue} from 'react-native';
import {radius, space, themedStyles} from '../theme';

/** A grey block in the place of something that is loading. */
export const Skeleton = ({width, height}: {width?: DimensionValue; height: number}) => (
  <View style={[useStyles().block, {width, height}]} />
);

/** Makes the skeletons inside it pulse, and tells screen readers that something is loading. */
export const Loading = ({children}: PropsWithChildren) => {
  const styles = useStyles();
  const {t} = useTranslation();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    const fadeTo = (toValue: number) =>
      Animated.timing(opacity, {
        toValue,
        duration: 700,
        useNativeDriver: true,
        isInteraction: false,
      });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.55), fadeTo(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      testID="skeletons"
      aria-label={t('common.loading')}
      style={[styles.group, {opacity}]}>
      {children}
    </Animated.View>
  );
};

const useStyles = themedStyles(colors => ({
  block: {borderRadius: radius.control, backgroundColor: colors.fill},
  group: {gap: space.md},
}));

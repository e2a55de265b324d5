import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import Animated, {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {radius, space, themedStyles} from '../theme';
import {IconButton} from './IconButton';
import {Overlay, type OverlayProps} from './Overlay';
import {Text} from './Text';

const SLIDE_IN = {
  animationName: {from: {transform: [{translateY: 80}]}, to: {transform: [{translateY: 0}]}},
  animationDuration: 220,
  animationTimingFunction: 'ease-out',
} as const;

interface Props extends OverlayProps {
  /** Without padding, for rows that bring their own. */
  flush?: boolean;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
}

export const Sheet = ({flush, footer, children, ...overlay}: Props) => {
  const styles = useStyles();
  const {t} = useTranslation();
  const paddingBottom = useSafeAreaInsets().bottom + space.md;
  const reducedMotion = useReducedMotion();
  return (
    <Overlay {...overlay} justifyContent="flex-end">
      <Animated.View style={[styles.sheet, {paddingBottom}, !reducedMotion && SLIDE_IN]}>
        <View style={styles.header}>
          <Text role="heading" variant="title" numberOfLines={2} style={styles.title}>
            {overlay.title}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={overlay.onClose} />
        </View>
        <ScrollView
          tabIndex={0}
          contentContainerStyle={!flush && styles.padded}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled">
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </Overlay>
  );
};

const useStyles = themedStyles(colors => ({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.sm,
    paddingTop: space.md,
    paddingLeft: space.lg,
  },
  title: {flex: 1},
  padded: {paddingHorizontal: space.lg, paddingBottom: space.sm, gap: space.lg},
  footer: {paddingHorizontal: space.lg, paddingTop: space.md, gap: space.sm},
}));

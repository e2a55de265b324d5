import {useNavigation} from '@react-navigation/native';
import type {PropsWithChildren, ReactNode, Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {BAR_FONT_SCALE, space, themedStyles} from '../theme';
import {IconButton} from './IconButton';
import {Text} from './Text';

interface Props extends PropsWithChildren {
  /** Words, or a control that takes their place. */
  title: ReactNode;
  /** A tab has no back button, and the tab bar keeps it clear of the home bar. */
  isTab?: boolean;
  /** Buttons at the right of the header. */
  actions?: ReactNode;
  /** Stays in view under the header. */
  banner?: ReactNode;
  /** Stays in view at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Pads the children, spaces them as cards and scrolls them. Leave it out for a list. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
}

export const Screen = (props: Props) => {
  const {title, isTab, actions, banner, footer, scroll, scrollRef, children} = props;
  const styles = useStyles();
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {top, bottom, left, right} = useSafeAreaInsets();
  const homeBar = isTab ? 0 : bottom;
  const footerPadding = Math.max(homeBar, space.md);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so it may cover the padding that is kept for it too.
      keyboardVerticalOffset={footer ? space.md - footerPadding : 0}
      style={[styles.screen, {paddingLeft: left, paddingRight: right}]}>
      <View style={[styles.header, {paddingTop: top}]}>
        <View style={[styles.bar, isTab && styles.tabBar]}>
          {!isTab && (
            <IconButton icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} />
          )}
          <View style={styles.fill}>
            {typeof title === 'string' ? (
              <Text
                role="heading"
                variant={isTab ? 'price' : 'title'}
                numberOfLines={1}
                maxFontSizeMultiplier={BAR_FONT_SCALE}>
                {title}
              </Text>
            ) : (
              title
            )}
          </View>
          {actions}
        </View>
      </View>
      {banner}
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          onScrollBeginDrag={Keyboard.dismiss}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, !footer && {paddingBottom: homeBar + space.xl}]}>
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer && <View style={[styles.footer, {paddingBottom: footerPadding}]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
};

const useStyles = themedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.page},
  fill: {flex: 1},
  header: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  bar: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: space.sm,
  },
  tabBar: {gap: space.sm, paddingHorizontal: space.lg},
  content: {flexGrow: 1, padding: space.lg, gap: space.md},
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));

import {NavigationContext} from '@react-navigation/native';
import {createContext, useContext, useEffect, type PropsWithChildren} from 'react';
import {KeyboardAvoidingView, Modal, StyleSheet, View, type ViewStyle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {space, themedStyles} from '../theme';
import {useModalQueue} from './useModalQueue';

export interface OverlayProps extends PropsWithChildren {
  visible: boolean;
  title: string;
  /** Also called for a tap outside, for Android's back button, and when the screen loses focus. */
  onClose(): void;
}

/** A modal inside another is presented by that one, so it does not join the queue. */
const IsNestedContext = createContext(false);

/** The dimmed layer under a dialog or sheet. */
export const Overlay = (props: OverlayProps & Pick<ViewStyle, 'justifyContent'>) => {
  const {visible, title, onClose, justifyContent, children} = props;
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + space.xl;
  const isNested = useContext(IsNestedContext);
  const isFirstInQueue = useModalQueue(visible && !isNested);
  const screenNavigation = useContext(NavigationContext);

  // A modal covers every screen, including the one that a notification opens.
  useEffect(
    () => (visible ? screenNavigation?.addListener('blur', () => onClose()) : undefined),
    [visible, screenNavigation, onClose],
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      visible={isNested ? visible : isFirstInQueue}
      onRequestClose={onClose}>
      <View
        style={[StyleSheet.absoluteFill, styles.scrim]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => onClose()}
      />
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.layer, {justifyContent, paddingTop}]}>
        <IsNestedContext value>{children}</IsNestedContext>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const useStyles = themedStyles(colors => ({
  scrim: {backgroundColor: colors.scrim},
  layer: {flex: 1, alignItems: 'center', pointerEvents: 'box-none'},
}));

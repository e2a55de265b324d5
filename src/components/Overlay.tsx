import type {PropsWithChildren} from 'react';
import {KeyboardAvoidingView, Modal, StyleSheet, View, type ViewStyle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {space, themedStyles} from '../theme';

export interface OverlayProps extends PropsWithChildren {
  visible: boolean;
  title: string;
  /** Also called for a tap outside, and for Android's back button. */
  onClose(): void;
}

/** The dimmed layer under a dialog or sheet. */
export const Overlay = (props: OverlayProps & Pick<ViewStyle, 'justifyContent'>) => {
  const {visible, title, onClose, justifyContent, children} = props;
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + space.xl;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      visible={visible}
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
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
};

const useStyles = themedStyles(colors => ({
  scrim: {backgroundColor: colors.scrim},
  layer: {flex: 1, alignItems: 'center', pointerEvents: 'box-none'},
}));

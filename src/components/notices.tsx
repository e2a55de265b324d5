import {SECOND} from '@hayamimi/core';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, View} from 'react-native';
import FlashMessage, {hideMessage, showMessage} from 'react-native-flash-message';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {describeError} from '../i18n/describeError';
import {reportError} from '../services/registry';
import {radius, space, themedStyles} from '../theme';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {Text} from './Text';
import {TextButton, type Action} from './TextButton';
import {useKeyboardOverlap} from './useKeyboardOverlap';

const ICONS = {good: 'check-circle', error: 'alert-circle', info: 'information'} as const;

/** Clears the tab bar, or a screen's footer. */
const BOTTOM_OFFSET = 84;

interface Notice {
  message: string;
  tone?: keyof typeof ICONS;
  action?: Action;
}

export function showNotice(message: string, options: Omit<Notice, 'message'> = {}): void {
  const needsTime = options.action !== undefined || options.tone === 'error';
  showMessage({message, ...options, duration: (needsTime ? 7 : 3) * SECOND});
  AccessibilityInfo.announceForAccessibility(message);
}

/** Tells the user that something they asked for failed. */
export function showError(error: unknown): void {
  reportError(error);
  showNotice(describeError(error), {tone: 'error'});
}

const NoticeBar = ({message: {message, tone = 'good', action}}: {message: Notice}) => {
  const styles = useStyles();
  const {t} = useTranslation();
  return (
    <View role="status" style={styles.bar}>
      <Icon name={ICONS[tone]} size={20} color="onInverse" />
      <Text variant="detail" color="onInverse" style={styles.message}>
        {message}
      </Text>
      {action && (
        <TextButton
          label={action.label}
          color="inverseAccent"
          onPress={() => {
            hideMessage();
            action.onPress();
          }}
        />
      )}
      <IconButton
        icon="close"
        size={18}
        color="onInverse"
        label={t('common.close')}
        onPress={hideMessage}
      />
    </View>
  );
};

export const NoticeHost = () => {
  const bottom = Math.max(useSafeAreaInsets().bottom, useKeyboardOverlap()) + BOTTOM_OFFSET;
  // Not animated: the library drops a notice that is shown while the last one is sliding away.
  return <FlashMessage position={{bottom}} animated={false} MessageComponent={NoticeBar} />;
};

const useStyles = themedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: space.lg,
    paddingLeft: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.inverse,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
  message: {flex: 1, paddingHorizontal: space.sm, paddingVertical: space.md + 2},
}));

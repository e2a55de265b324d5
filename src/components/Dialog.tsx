import {ScrollView, View} from 'react-native';
import {radius, space, themedStyles} from '../theme';
import {Button, type ButtonProps} from './Button';
import {Icon, type IconName} from './Icon';
import {Overlay, type OverlayProps} from './Overlay';
import {Text} from './Text';

interface Props extends OverlayProps {
  message?: string;
  icon?: IconName;
  /** Stacked, the main one first. */
  actions: ButtonProps[];
}

export const Dialog = ({message, icon, actions, children, ...overlay}: Props) => {
  const styles = useStyles();
  return (
    <Overlay {...overlay} justifyContent="center">
      <ScrollView
        style={styles.dialog}
        contentContainerStyle={styles.content}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled">
        <View style={styles.words}>
          {icon && <Icon name={icon} size={40} color="accent" />}
          <Text role="heading" variant="title" centered>
            {overlay.title}
          </Text>
          {!!message && (
            <Text color="textMuted" centered>
              {message}
            </Text>
          )}
        </View>
        {children}
        <View style={styles.actions}>
          {actions.map(action => (
            <Button key={action.label} {...action} />
          ))}
        </View>
      </ScrollView>
    </Overlay>
  );
};

const useStyles = themedStyles(colors => ({
  dialog: {
    flexGrow: 0,
    width: '88%',
    maxWidth: 380,
    marginBottom: space.xxl,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  content: {padding: space.xl, paddingBottom: space.lg, gap: space.lg},
  words: {alignItems: 'center', gap: space.sm},
  actions: {gap: space.sm},
}));

import {StyleSheet, View} from 'react-native';
import {pillStyle, TONES, useTheme, type Tone} from '../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export const Tag = ({label, tone = 'neutral', icon}: Props) => {
  const {colors} = useTheme();
  const {ink, ground} = TONES[tone];
  return (
    <View style={[styles.tag, {backgroundColor: colors[ground]}]}>
      {icon && <Icon name={icon} size={14} color={ink} />}
      <Text variant="caption" bold color={ink} style={styles.label}>
        {label}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  tag: pillStyle,
  label: {flexShrink: 1},
});

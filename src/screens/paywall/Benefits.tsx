import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {radius, space, themedStyles} from '../../theme';

const BENEFITS = [
  {key: 'speed', icon: 'lightning-bolt'},
  {key: 'limit', icon: 'radar'},
  {key: 'prices', icon: 'chart-line'},
  {key: 'support', icon: 'lifebuoy'},
] as const;

export const Benefits = () => {
  const styles = useStyles();
  const {t} = useTranslation();
  return (
    <View style={styles.benefits}>
      <Text role="heading" variant="headline">
        {t('paywall.headline')}
      </Text>
      {BENEFITS.map(({key, icon}) => (
        <View key={key} accessible style={styles.benefit}>
          <View style={styles.tile}>
            <Icon name={icon} color="onPrimary" />
          </View>
          <View style={styles.words}>
            <Text bold>{t(`paywall.benefits.${key}.title`)}</Text>
            <Text variant="detail" color="textMuted">
              {t(`paywall.benefits.${key}.hint`)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  benefits: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.accentSoft,
  },
  benefit: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  tile: {padding: space.sm, borderRadius: radius.card, backgroundColor: colors.primary},
  words: {flex: 1},
}));

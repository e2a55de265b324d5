import {ACTIVE_LIMIT, type Account} from '@hayamimi/core';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Platform, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {showError} from '../../components/notices';
import {Tag} from '../../components/Tag';
import {Text} from '../../components/Text';
import {formatDate} from '../../i18n/time';
import {services} from '../../services/registry';
import {useActiveCount} from '../../stores/conditions';
import {radius, space, themedStyles} from '../../theme';

const STORE_SUBSCRIPTIONS_URL = Platform.select({
  ios: 'https://apps.apple.com/account/subscriptions',
  android: 'https://play.google.com/store/account/subscriptions',
});

export const PlanCard = ({account}: {account: Account}) => {
  const {tier, proSource, proExpiresAt, lapse} = account;
  const styles = useStyles();
  const {t} = useTranslation();
  const navigation = useNavigation();
  const active = useActiveCount();
  const limit = ACTIVE_LIMIT[tier];
  const {billing, links} = services();
  const isPro = tier === 'pro';
  return (
    <Card>
      <View style={styles.line}>
        <View style={[styles.disc, isPro && styles.filled]}>
          <Icon
            name={isPro ? 'lightning-bolt' : 'clock-outline'}
            color={isPro ? 'onPrimary' : 'accent'}
          />
        </View>
        <View style={styles.words}>
          <View style={styles.name}>
            <Text role="heading" variant="title">
              {t(`settings.plan.${tier}`)}
            </Text>
            {isPro && <Tag tone="accent" label={t(`paywall.plans.${proSource}`)} />}
          </View>
          <Text variant="detail" color="textMuted">
            {t(`settings.speed.${tier}`)}
          </Text>
        </View>
      </View>
      <View style={styles.facts}>
        {!!proExpiresAt && (
          <Fact label={t('settings.periodEnds')} value={formatDate(proExpiresAt)} />
        )}
        <Fact label={t('settings.active')} value={`${active} / ${limit}`} />
        <View style={styles.track}>
          <View style={[styles.filled, {width: `${(100 * active) / limit}%`}]} />
        </View>
      </View>
      {!isPro && lapse && (
        <Banner
          rounded
          icon="information-outline"
          message={t(lapse.pausedCount > 0 ? 'settings.lapsedAndPaused' : 'settings.lapsed', {
            date: formatDate(lapse.at),
            count: lapse.pausedCount,
          })}
        />
      )}
      {!isPro && (
        <Button
          icon="lightning-bolt"
          label={t('settings.upgrade')}
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
      {billing && !!proExpiresAt && !!STORE_SUBSCRIPTIONS_URL && (
        <Button
          variant="secondary"
          label={t('settings.manage')}
          onPress={() => links.open(STORE_SUBSCRIPTIONS_URL).catch(showError)}
        />
      )}
    </Card>
  );
};

const Fact = ({label, value}: {label: string; value: string}) => {
  const styles = useStyles();
  return (
    <View accessible style={styles.line}>
      <Text variant="detail" color="textMuted" style={styles.words}>
        {label}
      </Text>
      <Text variant="detail" bold>
        {value}
      </Text>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  line: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  disc: {padding: space.md, borderRadius: radius.pill, backgroundColor: colors.accentSoft},
  filled: {borderRadius: radius.pill, backgroundColor: colors.primary},
  words: {flex: 1},
  name: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm},
  facts: {gap: space.sm},
  track: {
    height: 6,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.fill,
  },
}));

import {ACTIVE_LIMIT} from '@hayamimi/core';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ButtonProps} from '../../components/Button';
import {describePriceRange} from '../../components/criteria/describeCriteria';
import {Dialog} from '../../components/Dialog';
import {Row} from '../../components/Row';
import {navigationRef} from '../../navigation/navigationRef';
import {useTier} from '../../stores/account';
import {
  closeLimitPrompt,
  setConditionActive,
  useCondition,
  useConditions,
  useLimitPrompt,
  type ConditionView,
} from '../../stores/conditions';
import {space} from '../../theme';

const MAX_OFFERED = 10;

const lastMatchTime = ({lastMatchAt}: ConditionView) => (lastMatchAt ? Date.parse(lastMatchAt) : 0);

/** Offers the active conditions that have been quiet longest. */
const SwapList = ({wantedId}: {wantedId: string}) => {
  const quietest = useConditions(state => state.list)
    .filter(condition => condition.active)
    .sort((a, b) => lastMatchTime(a) - lastMatchTime(b))
    .slice(0, MAX_OFFERED);

  const swap = (pausedId: string) => {
    closeLimitPrompt();
    setConditionActive(pausedId, false);
    setConditionActive(wantedId, true);
  };

  return (
    <View style={styles.list}>
      {quietest.map(each => (
        <Row
          key={each.id}
          icon="pause-circle-outline"
          label={each.keyword}
          hint={describePriceRange(each)}
          onPress={() => swap(each.id)}
        />
      ))}
    </View>
  );
};

const LimitDialog = ({wanted, onUpgrade}: {wanted: ConditionView; onUpgrade(): void}) => {
  const {t} = useTranslation();
  const tier = useTier();
  const [swapping, setSwapping] = useState(false);
  const words = {keyword: wanted.keyword, ...ACTIVE_LIMIT};

  const upgrade: ButtonProps = {label: t('conditions.limit.upgrade'), onPress: onUpgrade};
  const swap: ButtonProps = {
    label: t('conditions.limit.swap'),
    variant: 'secondary',
    onPress: () => setSwapping(true),
  };
  const offers = tier === 'free' ? [upgrade, swap] : [swap];

  return (
    <Dialog
      visible
      icon={swapping ? undefined : 'bell-alert-outline'}
      title={
        swapping
          ? t('conditions.limit.swap')
          : t('conditions.limit.title', {limit: ACTIVE_LIMIT[tier]})
      }
      message={t(swapping ? 'conditions.limit.swapHint' : `conditions.limit.${tier}`, words)}
      onClose={closeLimitPrompt}
      actions={[
        ...(swapping ? [] : offers),
        {label: t('common.notNow'), variant: 'plain', onPress: closeLimitPrompt},
      ]}>
      {swapping && <SwapList wantedId={wanted.id} />}
    </Dialog>
  );
};

export const LimitPrompt = () => {
  const tier = useTier();
  const wanted = useCondition(useLimitPrompt(state => state.conditionId));
  const upgradingFor = useRef<string>(null);

  // Someone who upgrades to make room should find that condition active.
  useEffect(() => {
    if (tier === 'pro' && upgradingFor.current) {
      setConditionActive(upgradingFor.current, true);
      upgradingFor.current = null;
    }
  }, [tier]);

  return (
    wanted && (
      <LimitDialog
        wanted={wanted}
        onUpgrade={() => {
          upgradingFor.current = wanted.id;
          closeLimitPrompt();
          navigationRef.navigate('Paywall');
        }}
      />
    )
  );
};

const styles = StyleSheet.create({
  list: {marginHorizontal: -space.lg},
});

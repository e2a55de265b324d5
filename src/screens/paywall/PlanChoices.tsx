import type {Plan, PlanId} from '@hayamimi/core';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {RadioCard, RadioCards} from '../../components/RadioCard';
import {Tag} from '../../components/Tag';
import {Text} from '../../components/Text';

interface Props {
  plans: Plan[];
  chosenId: PlanId;
  onChoose(id: PlanId): void;
}

/** Whole percent that a year costs less than twelve months, rounded down so as never to flatter. */
function yearlySaving(yearly: Plan, plans: Plan[]): number {
  const monthly = plans.find(({id}) => id === 'monthly');
  return monthly ? Math.floor(100 - (100 * yearly.price) / (12 * monthly.price)) : 0;
}

export const PlanChoices = ({plans, chosenId, onChoose}: Props) => {
  const {t} = useTranslation();

  const offerOf = (plan: Plan) => {
    if (plan.trialDays) {
      return <Tag tone="accent" label={t('paywall.trial', {days: plan.trialDays})} />;
    }
    const percent = plan.id === 'yearly' ? yearlySaving(plan, plans) : 0;
    return percent > 0 && <Tag tone="good" label={t('paywall.saving', {percent})} />;
  };

  return (
    <RadioCards label={t('paywall.choose')}>
      {plans.map(plan => (
        <RadioCard
          key={plan.id}
          title={t(`paywall.plans.${plan.id}`)}
          hint={t(`paywall.length.${plan.id}`)}
          tag={offerOf(plan)}
          trailing={
            <View style={styles.price}>
              <Text variant="price">{plan.displayPrice}</Text>
              <Text variant="caption" color="textMuted">
                {t(`paywall.per.${plan.id}`)}
              </Text>
            </View>
          }
          selected={plan.id === chosenId}
          onPress={() => onChoose(plan.id)}
        />
      ))}
    </RadioCards>
  );
};

const styles = StyleSheet.create({
  price: {alignItems: 'flex-end'},
});

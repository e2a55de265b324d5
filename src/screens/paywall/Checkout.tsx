import {ApiError, PLAN_IDS, type Billing, type PlanId} from '@hayamimi/core';
import {useMutation, useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, OfflineBanner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Screen} from '../../components/Screen';
import {Loading, Skeleton} from '../../components/Skeleton';
import {Text} from '../../components/Text';
import {describeError} from '../../i18n/describeError';
import {buyPlan, restorePurchases} from '../../services/purchases';
import {reportError} from '../../services/registry';
import {useIsOffline} from '../../stores/connection';
import {Benefits} from './Benefits';
import {PlanChoices} from './PlanChoices';
import {SmallPrint} from './SmallPrint';

export const Checkout = ({billing}: {billing: Billing}) => {
  const {t} = useTranslation();
  const offline = useIsOffline();
  const plans = useQuery({queryKey: ['plans'], queryFn: () => billing.getPlans()});
  const [chosenId, setChosenId] = useState<PlanId>('monthly');
  const order = useMutation({
    mutationFn: (wanted: PlanId | 'restore') =>
      wanted === 'restore' ? restorePurchases(billing) : buyPlan(billing, wanted),
    onError: reportError,
  });
  const plan = plans.data?.find(({id}) => id === chosenId) ?? plans.data?.[0];
  const restoring = order.variables === 'restore';

  const failure =
    order.error instanceof ApiError
      ? describeError(order.error)
      : t(restoring ? 'paywall.restoreFailed' : 'paywall.purchaseFailed');
  const terms = plan && {
    days: plan.trialDays,
    billing: t(`paywall.billing.${plan.id}`, {price: plan.displayPrice}),
  };

  const footer = (
    <>
      {order.isError && <Banner rounded tone="error" icon="alert-circle" message={failure} />}
      {(order.data === 'waiting' || order.data === 'nothingToRestore') && (
        <Banner rounded tone="accent" icon="information" message={t(`paywall.${order.data}`)} />
      )}
      <Button
        label={
          plan?.trialDays
            ? t('paywall.startTrial', {days: plan.trialDays})
            : t(plan?.id === 'lifetime' ? 'paywall.buy' : 'paywall.subscribe')
        }
        busy={order.isPending && !restoring}
        disabled={!plan || offline || order.isPending || order.data === 'waiting'}
        onPress={() => plan && order.mutate(plan.id)}
      />
      {terms && (
        <Text variant="caption" color="textMuted" centered>
          {terms.days ? t('paywall.afterTrial', terms) : terms.billing}
        </Text>
      )}
    </>
  );
  return (
    <Screen scroll title={t('settings.plan.pro')} banner={<OfflineBanner />} footer={footer}>
      <Benefits />
      {plans.isPending && (
        <Loading>
          {PLAN_IDS.map(id => (
            <Card key={id}>
              <Skeleton height={36} />
            </Card>
          ))}
        </Loading>
      )}
      {!plans.isPending && !plan && (
        <Banner
          rounded
          icon="cloud-alert-outline"
          message={t('paywall.plansFailed')}
          action={{label: t('common.retry'), onPress: plans.refetch}}
        />
      )}
      {plans.data && plan && (
        <PlanChoices plans={plans.data} chosenId={plan.id} onChoose={setChosenId} />
      )}
      <Button
        variant="plain"
        label={t('paywall.restore')}
        busy={order.isPending && restoring}
        disabled={offline || order.isPending}
        onPress={() => order.mutate('restore')}
      />
      <SmallPrint />
    </Screen>
  );
};

import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { FREE_GAMES, freeGamesSentence } from '@/domain/freeLimit';
import { ConfirmSheet } from '@/shared/components/feedback/ConfirmSheet';
import { EmptyState } from '@/shared/components/feedback/EmptyState';
import { Notice } from '@/shared/components/feedback/Notice';
import { showToast } from '@/shared/components/feedback/toastStore';
import { Scroll } from '@/shared/components/layout/Scroll';
import { Screen } from '@/shared/components/layout/Screen';
import { Button } from '@/shared/components/ui/Button';
import { Row } from '@/shared/components/ui/Row';
import type { ScreenProps } from '@/shared/config/routes';
import { formatDay } from '@/shared/utils/formatDate';
import { useEntitlement, useHasPro } from '@/state/entitlement';
import type { BillingService, BillingStatus, Plan } from '../services/BillingService';
import { billing, unlockPro } from '../services/subscription';

const PLAN_NAMES = { monthly: 'Monthly', yearly: 'Yearly' };
const TERMS = { monthly: 'a month', yearly: 'a year' };
const UNREACHABLE = 'The store cannot be reached. Check your connection and try again.';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>) {
  const completing = Number(route.params?.completing);
  const entitlement = useEntitlement();
  const isPro = useHasPro();
  const [plans, setPlans] = useState<Awaited<ReturnType<BillingService['getPlans']>>>([]);
  const [busy, setBusy] = useState(false);
  const [asked, setAsked] = useState<Plan>();
  useEffect(() => void billing.getPlans().then(setPlans, () => showToast(UNREACHABLE)), []);

  async function attempt(ask: () => Promise<BillingStatus>, declined: string) {
    if (busy) return;
    setBusy(true);
    const outcome = await unlockPro(ask);
    setBusy(false);
    showToast({ unlocked: 'Pro is active', declined, unreachable: UNREACHABLE }[outcome]);
    if (outcome === 'unlocked' && navigation.isFocused()) navigation.goBack();
  }

  const buy = (plan: Plan) => attempt(() => billing.purchase(plan), 'The purchase did not go through.');
  const expiry = entitlement.expiresAt && formatDay(new Date(entitlement.expiresAt));
  const until = expiry ? ` until ${expiry}` : '';
  const notFound = expiry
    ? `By this device’s date, your subscription ended on ${expiry}.`
    : 'No subscription was found.';

  const footer = (
    <>
      <Button grow variant="secondary" label={isPro ? 'Done' : 'Not now'} onPress={navigation.goBack} />
      <Button
        grow
        variant="secondary"
        label="Restore"
        busy={busy}
        onPress={() => attempt(() => billing.restore(), notFound)}
      />
    </>
  );

  return (
    <Screen
      testID="paywall"
      title="Pro"
      subtitle={isPro ? undefined : freeGamesSentence(entitlement)}
      footer={footer}
    >
      <Scroll>
        {!isPro && completing > 1 && (
          <Notice
            variant="warning"
            message={`This would complete ${completing} games, more than you have free. Nothing is changed yet.`}
          />
        )}
        <EmptyState
          icon="star-outline"
          title={isPro ? `You have Pro${until}` : 'Keep tracking with Pro'}
          advice={`The first ${FREE_GAMES} completed games are free. Pro lifts the limit in all ten sports. What you have recorded stays yours to view, edit and export either way.`}
        />
        <View className="gap-2">
          {plans.map(({ plan, price }) => (
            <Row
              key={plan}
              icon="calendar-outline"
              title={PLAN_NAMES[plan]}
              details={[price, isPro && entitlement.plan === plan && 'Your plan']}
              onPress={() => (isPro ? setAsked(plan) : buy(plan))}
            />
          ))}
        </View>
        <Notice message="This build takes no money. Choosing a plan turns on Pro on this device, and it does not renew." />
      </Scroll>
      {asked && (
        <ConfirmSheet
          title={asked === entitlement.plan ? `Add ${TERMS[asked]}?` : `Switch to ${PLAN_NAMES[asked]}?`}
          message={`You keep the time that you have${until}. This adds ${TERMS[asked]} after it.`}
          confirmLabel={asked === entitlement.plan ? 'Add' : 'Switch'}
          onConfirm={() => buy(asked)}
          onClosed={() => setAsked(undefined)}
        />
      )}
    </Screen>
  );
}

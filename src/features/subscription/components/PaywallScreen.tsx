import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { FREE_GAMES, freeGamesSentence } from '@/domain/freeLimit';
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
import type { BillingService, BillingStatus } from '../services/BillingService';
import { billing, unlockPro } from '../services/subscription';

const PLAN_NAMES = { monthly: 'Monthly', yearly: 'Yearly' };
const UNREACHABLE = 'The store cannot be reached. Check your connection and try again.';

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>) {
  const entitlement = useEntitlement();
  const isPro = useHasPro();
  const [plans, setPlans] = useState<Awaited<ReturnType<BillingService['getPlans']>>>([]);
  const [busy, setBusy] = useState(false);
  useEffect(() => void billing.getPlans().then(setPlans, () => showToast(UNREACHABLE)), []);

  async function attempt(ask: () => Promise<BillingStatus>, declined: string) {
    if (busy) return;
    setBusy(true);
    const outcome = await unlockPro(ask);
    setBusy(false);
    showToast({ unlocked: 'Pro is active', declined, unreachable: UNREACHABLE }[outcome]);
    if (outcome === 'unlocked' && navigation.isFocused()) navigation.goBack();
  }

  const footer = (
    <>
      <Button grow kind="quiet" label={isPro ? 'Done' : 'Not now'} onPress={navigation.goBack} />
      <Button
        grow
        kind="quiet"
        label="Restore"
        busy={busy}
        onPress={() => attempt(() => billing.restore(), 'No subscription was found.')}
      />
    </>
  );
  const until = entitlement.expiresAt ? ` until ${formatDay(new Date(entitlement.expiresAt))}` : '';

  return (
    <Screen
      testID="paywall"
      title="Pro"
      subtitle={isPro ? undefined : freeGamesSentence(entitlement)}
      footer={footer}
    >
      <Scroll>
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
              onPress={() => attempt(() => billing.purchase(plan), 'The purchase did not go through.')}
            />
          ))}
        </View>
        <Notice message="This build takes no money. Choosing a plan turns on Pro on this device, and it does not renew." />
      </Scroll>
    </Screen>
  );
}

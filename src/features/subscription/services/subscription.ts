import { saveVerifiedStatus } from '@/state/actions/entitlement';
import { currentRecords } from '@/state/recordsStore';
import type { BillingService, BillingStatus } from './BillingService';
import { localBilling } from './localBilling';

/** The one line to change for real store billing. */
export const billing: BillingService = localBilling;

/** Follows the store's answer. Without one the cached entitlement stands, with its grace. */
export async function refreshEntitlement() {
  const status = await billing.getStatus().catch(() => null);
  const { isPro, plan, expiresAt } = currentRecords().entitlement;
  if (status && (status.isPro !== isPro || status.plan !== plan || status.expiresAt !== expiresAt)) {
    saveVerifiedStatus(status);
  }
}

/** Only a yes from the store changes the entitlement. */
export async function unlockPro(
  ask: () => Promise<BillingStatus>,
): Promise<'unlocked' | 'declined' | 'unreachable'> {
  const status = await ask().catch(() => null);
  if (!status) return 'unreachable';
  if (!status.isPro) return 'declined';
  saveVerifiedStatus(status);
  return 'unlocked';
}

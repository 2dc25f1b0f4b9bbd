import type { Entitlement } from '@/domain/records';

export type Plan = NonNullable<Entitlement['plan']>;
export type BillingStatus = Pick<Entitlement, 'isPro' | 'plan' | 'expiresAt'>;

/** Every call but `getPlans` rejects when the store cannot be reached. */
export interface BillingService {
  getPlans(): Promise<{ plan: Plan; price: string }[]>;
  /** Keeps the time already paid for. Resolves with `isPro: false` when the purchase is refused or canceled. */
  purchase(plan: Plan): Promise<BillingStatus>;
  restore(): Promise<BillingStatus>;
  getStatus(): Promise<BillingStatus>;
}

import type { Entitlement } from '@/domain/records';
import { commit } from '../commit';

export const saveVerifiedStatus = ({
  isPro,
  plan,
  expiresAt,
}: Pick<Entitlement, 'isPro' | 'plan' | 'expiresAt'>) =>
  commit((records) => ({
    ...records,
    entitlement: { ...records.entitlement, isPro, plan, expiresAt, lastVerifiedAt: new Date().toISOString() },
  }));

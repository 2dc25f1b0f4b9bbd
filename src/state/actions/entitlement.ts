import type { Entitlement } from '@/domain/records';
import { changeRecords } from '../recordsStore';

export const saveVerifiedStatus = ({
  isPro,
  plan,
  expiresAt,
}: Pick<Entitlement, 'isPro' | 'plan' | 'expiresAt'>) =>
  changeRecords((records) => ({
    ...records,
    entitlement: { ...records.entitlement, isPro, plan, expiresAt, lastVerifiedAt: new Date().toISOString() },
  }));

import { hasPro } from '@/domain/freeLimit';
import { useRecords } from './recordsStore';

export const useEntitlement = () => useRecords(({ entitlement }) => entitlement);

export const useHasPro = () => useRecords(({ entitlement }) => hasPro(entitlement, Date.now()));

import { onDemand } from '@/shared/utils/onDemand';

export type Readers = typeof import('../readers/readers');

export const importReaders = onDemand<Readers>(() => import('../readers/readers'));

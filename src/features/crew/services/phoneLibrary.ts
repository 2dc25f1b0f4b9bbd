import { onDemand } from '@/shared/utils/onDemand';

export const phoneLibrary = onDemand(() => import('./phoneNumbers'));

import { onDemand } from '../../utils/onDemand';

export const chartLibrary = onDemand(() => import('./giftedCharts'));

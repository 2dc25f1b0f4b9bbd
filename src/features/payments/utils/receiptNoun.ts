import type { PaymentDetails } from '@/domain/receipts';

/** What the screen calls one payment for several games. */
export const receiptNoun = ({ method }: PaymentDetails) => (method === 'check' ? 'check' : 'payment');

export { ReceiptDetailScreen } from './components/ReceiptDetailScreen';
export { GamePayments } from './components/GamePayments';
export { PaymentSheet } from './components/PaymentSheet';
export { PaymentsReceivedScreen } from './components/PaymentsReceivedScreen';
export { RecordPaymentScreen } from './components/RecordPaymentScreen';
export { paymentInFull } from './utils/paymentDraft';

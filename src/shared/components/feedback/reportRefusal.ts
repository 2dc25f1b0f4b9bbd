import { Refusal } from '@/domain/refusal';
import { showToast } from './toastStore';

/** Tells the user why a change was turned down. Any other error is a fault, and is thrown on. */
export function reportRefusal(error: unknown) {
  if (!(error instanceof Refusal)) throw error;
  showToast(error.message);
}

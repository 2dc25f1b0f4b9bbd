import { useEffect } from 'react';
import { create } from 'zustand';

interface Toast {
  message: string;
  action?: { label: string; run: () => void };
}

export type ToastSlot = 'notice' | 'offer';

export const LIFETIME_MS: Record<ToastSlot, number> = { notice: 5000, offer: 60_000 };

// Two slots, so that a notice never pushes an Undo off the screen.
export const useToasts = create<Partial<Record<ToastSlot, Toast>>>(() => ({}));

export const dismissToast = (slot: ToastSlot) => useToasts.setState({ [slot]: undefined });

export const showToast = (message: string) => useToasts.setState({ notice: { message } });

/** Returns a function that takes this offer back. */
export function showOffer(message: string, label: string, run: () => void): () => void {
  const offer = { message, action: { label, run } };
  useToasts.setState({ offer });
  return () => {
    if (useToasts.getState().offer === offer) dismissToast('offer');
  };
}

/** For a form: Undo would change the records under its draft. */
export const useEndsUndoOffer = () => useEffect(() => dismissToast('offer'), []);

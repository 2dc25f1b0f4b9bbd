import { create } from 'zustand';

interface Toast {
  message: string;
  action?: { label: string; run: () => void };
}

export type Place = 'notice' | 'offer';

export const LIFETIME_MS: Record<Place, number> = { notice: 5000, offer: 10_000 };

// Two places, so that a notice never pushes an Undo off the screen.
export const useToasts = create<Partial<Record<Place, Toast>>>(() => ({}));

export const dismissToast = (place: Place) => useToasts.setState({ [place]: undefined });

export const showToast = (message: string) => useToasts.setState({ notice: { message } });

/** Returns a function that takes this offer back. */
export function showOffer(message: string, label: string, run: () => void): () => void {
  const offer = { message, action: { label, run } };
  useToasts.setState({ offer });
  return () => {
    if (useToasts.getState().offer === offer) dismissToast('offer');
  };
}

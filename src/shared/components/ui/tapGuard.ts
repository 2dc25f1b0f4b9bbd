// A tap often puts something new under the finger, which the second tap of a double tap must not hit.
import { create } from 'zustand';

interface Tap {
  pageX: number;
  pageY: number;
  toggles?: boolean;
}

/** The last tap, for as long as another there would be the rest of a double tap. */
export const useGuardedTap = create<Tap | null>(() => null);

export const guardTap = (tap: Tap | null) => useGuardedTap.setState(tap, true);

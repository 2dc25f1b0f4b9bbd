// A tap often puts something new under the finger, which the second tap of a double tap must not hit.
import { create } from 'zustand';

/** Where the last tap fell, for as long as another there would be the rest of a double tap. */
export const useGuardedTap = create<{ pageX: number; pageY: number } | null>(() => null);

export const guardTap = (tap: { pageX: number; pageY: number } | null) => useGuardedTap.setState(tap, true);

import { useEffect } from 'react';
import { View } from 'react-native';
import { guardTap, useGuardedTap } from './tapGuard';

// The slowest double taps are about 350 ms apart.
const GUARD_MS = 450;
const SIZE = 64;

/** Covers the spot of the last tap. Taps anywhere else go through at once. */
export function TapShield() {
  const tap = useGuardedTap();
  // Timed from the render, so that a slow screen cannot use the time up.
  useEffect(() => {
    if (!tap) return;
    const timer = setTimeout(() => guardTap(null), GUARD_MS);
    return () => clearTimeout(timer);
  }, [tap]);

  if (!tap) return null;
  return (
    <View
      collapsable={false}
      className="absolute"
      style={{ left: tap.pageX - SIZE / 2, top: tap.pageY - SIZE / 2, width: SIZE, height: SIZE }}
    />
  );
}

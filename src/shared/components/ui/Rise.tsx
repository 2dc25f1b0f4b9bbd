import type { ReactNode } from 'react';
import { Animated, View } from 'react-native';
import { useGlide } from '../../hooks/useGlide';

// Any fainter, and grey captions would start below a contrast of 4.5.
const FIRST_OPACITY = 0.9;
const DISTANCE = 10;
const DURATION = 400;
const STAGGER = 100;
const LAST_TURN = 3;

interface Props {
  /** Its turn among the screen's blocks, from 0. */
  order?: number;
  /** Lays out the children, as on a View. */
  className?: string;
  children: ReactNode;
}

/** A block that brightens and rises into place once. It can be read and pressed from the first frame. */
export function Rise({ order = 0, className, children }: Props) {
  const progress = useGlide(1, DURATION, Math.min(order, LAST_TURN) * STAGGER);
  const from = (start: number, end: number) =>
    progress.interpolate({ inputRange: [0, 1], outputRange: [start, end] });
  return (
    <Animated.View
      style={{ opacity: from(FIRST_OPACITY, 1), transform: [{ translateY: from(DISTANCE, 0) }] }}
    >
      <View className={className}>{children}</View>
    </Animated.View>
  );
}

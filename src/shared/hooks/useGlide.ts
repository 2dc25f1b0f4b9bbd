import { useEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';
import { useLessMotion } from './useLessMotion';

/** A value that eases from 0 to `target`, and on to each later one. Under reduced motion it is there at once. */
export function useGlide(target: number, duration: number, delay = 0) {
  const lessMotion = useLessMotion();
  const [value] = useState(() => new Animated.Value(lessMotion ? target : 0));
  useEffect(() => {
    if (lessMotion) return value.setValue(target);
    const glide = Animated.timing(value, {
      toValue: target,
      duration,
      delay,
      easing: Easing.out(Easing.cubic),
      isInteraction: false,
      useNativeDriver: Platform.OS !== 'web',
    });
    glide.start();
    return () => glide.stop();
  }, [value, target, duration, delay, lessMotion]);
  return value;
}

import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export const useLessMotion = create<boolean>((set) => {
  const follow = (reduced: boolean) => set(reduced, true);
  void AccessibilityInfo.isReduceMotionEnabled().then(follow);
  AccessibilityInfo.addEventListener('reduceMotionChanged', follow);
  return false;
});

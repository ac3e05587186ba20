import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export const useReducedMotion = create<boolean>((setIsReduced) => {
  void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
  AccessibilityInfo.addEventListener('reduceMotionChanged', (isReduced) => setIsReduced(isReduced));
  return false;
});

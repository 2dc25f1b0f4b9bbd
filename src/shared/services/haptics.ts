import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

// A phone with no motor rejects, which changes nothing about the save.
export const confirmByTouch = () => void impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);

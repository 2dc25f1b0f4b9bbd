import { useEffect, useRef } from 'react';
import { Platform, View } from 'react-native';

export function Modal({ visible, onDismiss, children }) {
  const wasVisible = useRef(false);
  useEffect(() => {
    if (wasVisible.current && !visible && Platform.OS === 'ios') onDismiss?.();
    wasVisible.current = visible;
  });
  return visible ? <View testID="sheet">{children}</View> : null;
}

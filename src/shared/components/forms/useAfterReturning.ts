import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

/** For a screen that opens an editor: runs `then` once, when the user comes back from it. */
export function useAfterReturning() {
  const waiting = useRef<() => void>(undefined);
  useFocusEffect(
    useCallback(() => {
      const then = waiting.current;
      waiting.current = undefined;
      then?.();
    }, []),
  );
  return (then: () => void) => {
    waiting.current = then;
  };
}

import { useRef, useState } from 'react';

export interface SheetControl {
  closing: boolean;
  /** `then` runs once the sheet is off the screen; iOS can freeze if anything is presented sooner. */
  close(then?: () => void): void;
  closed(): void;
}

/** A sheet opens when it mounts. `onClosed` is where its owner unmounts it. */
export function useSheet(onClosed: () => void): SheetControl {
  const [closing, setClosing] = useState(false);
  const next = useRef<() => void>(undefined);
  return {
    closing,
    close(then) {
      if (!next.current) next.current = then;
      setClosing(true);
    },
    closed() {
      const then = next.current;
      next.current = undefined;
      onClosed();
      then?.();
    },
  };
}

import { useRef, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { ErrorFinder } from '../forms/ErrorFinder';

interface Props {
  /** For a page that should fit on one screen. */
  dense?: boolean;
  children: ReactNode;
}

/** Focusable, so that a page of plain text scrolls by keyboard too. */
export function Scroll({ dense, children }: Props) {
  const page = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={page}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={dense ? 'px-4 py-2' : 'p-4 pb-[90px]'}
    >
      <ErrorFinder
        className={dense ? 'gap-2' : 'gap-4'}
        scrollTo={(y, animated) => page.current?.scrollTo({ y, animated })}
      >
        {children}
      </ErrorFinder>
    </ScrollView>
  );
}

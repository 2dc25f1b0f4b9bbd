import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

/** Focusable, so that a page of plain text scrolls by keyboard too. */
export function Scroll({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-4 p-4 pb-[90px]"
    >
      {children}
    </ScrollView>
  );
}

import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { EmptyState } from '@/shared/components/feedback/EmptyState';
import { Frame } from '@/shared/components/layout/Frame';
import { Scroll } from '@/shared/components/layout/Scroll';
import { Button } from '@/shared/components/ui/Button';
import { saveNow, useStorageStatus } from '@/state/persistence/storage';

function Crashed({ resetErrorBoundary }: FallbackProps) {
  return (
    <Frame>
      <Scroll>
        <EmptyState
          icon="bug-outline"
          title="Something went wrong"
          advice="Restart to go back to Home. Your records stay as they are."
        >
          <Button label="Restart" onPress={resetErrorBoundary} />
        </EmptyState>
      </Scroll>
    </Frame>
  );
}

/** Restarts the screens alone: a full reload would drop changes that could not be saved yet. */
export function CrashBoundary({ onRestart, children }: { onRestart?: () => void; children: ReactNode }) {
  // A damaged record can break a screen before the check finds it. Recovery then takes over.
  const phase = useStorageStatus((status) => status.phase);
  return (
    <ErrorBoundary FallbackComponent={Crashed} onError={saveNow} onReset={onRestart} resetKeys={[phase]}>
      {children}
    </ErrorBoundary>
  );
}

import { RecoveryScreen } from '@/features/recovery';
import { CrashBoundary } from '@/providers/CrashBoundary';
import { Roots } from '@/providers/Roots';
import { StorageBanner } from '@/providers/StorageBanner';
import { useLaunch } from '@/providers/useLaunch';
import { EmptyState } from '@/shared/components/feedback/EmptyState';
import { Scroll } from '@/shared/components/layout/Scroll';
import { useStorageStatus } from '@/state/persistence/storage';
import { afterLaunch } from './afterLaunch';
import { forgetAddress } from './linking';
import { RootStack } from './RootStack';

function Screens() {
  const status = useStorageStatus();
  if (status.phase === 'recovery')
    return <RecoveryScreen trouble={status.trouble} salvage={status.salvage} />;
  if (status.phase === 'lockedOut') {
    return (
      <Scroll>
        <EmptyState icon="browsers-outline" title="Not available in this tab" advice={status.reason} />
      </Scroll>
    );
  }
  return <RootStack />;
}

export function App() {
  const ready = useLaunch(afterLaunch);
  return (
    <Roots>
      <StorageBanner />
      <CrashBoundary onRestart={forgetAddress}>{ready && <Screens />}</CrashBoundary>
    </Roots>
  );
}

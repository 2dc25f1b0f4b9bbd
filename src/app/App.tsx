import { EmptyState } from '@/shared/components/feedback/EmptyState';
import { WhenLoaded } from '@/shared/components/feedback/WhenLoaded';
import { Scroll } from '@/shared/components/layout/Frame';
import { CrashBoundary } from '@/providers/CrashBoundary';
import { NotSavedBanner } from '@/providers/NotSavedBanner';
import { Roots } from '@/providers/Roots';
import { useLaunch } from '@/providers/useLaunch';
import { useSession } from '@/state/persistence/session';
import { laterCode } from './laterCode';
import { forgetAddress } from './linking';
import { RootStack } from './RootStack';

function SessionScreens() {
  const session = useSession();
  if (session.phase === 'recovery') {
    return (
      <WhenLoaded part={laterCode}>
        {({ RecoveryScreen }) => <RecoveryScreen trouble={session.trouble} />}
      </WhenLoaded>
    );
  }
  if (session.phase === 'lockedOut') {
    return (
      <Scroll>
        <EmptyState icon="browsers-outline" title="Not available in this tab" advice={session.reason} />
      </Scroll>
    );
  }
  return <RootStack />;
}

export function App() {
  const ready = useLaunch();
  return (
    <Roots>
      <NotSavedBanner />
      <CrashBoundary onRestart={forgetAddress}>{ready && <SessionScreens />}</CrashBoundary>
    </Roots>
  );
}

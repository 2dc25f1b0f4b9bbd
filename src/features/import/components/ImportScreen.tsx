import { WhenLoaded } from '@/shared/components/feedback/WhenLoaded';
import { Screen } from '@/shared/components/layout/Screen';
import { onDemand, useOnDemand } from '@/shared/utils/onDemand';

/** Loads late, with the heavy libraries that read files and feeds. */
export const importSteps = onDemand(() => import('./ImportSteps'));

export function ImportScreen() {
  const { module } = useOnDemand(importSteps);
  if (module) return <module.ImportSteps />;
  return (
    <Screen title="Import">
      <WhenLoaded part={importSteps}>{() => null}</WhenLoaded>
    </Screen>
  );
}

import { useEffect } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

export interface OnDemand<Module> {
  load(): Promise<Module>;
  progress: StoreApi<{ module?: Module; failed: boolean }>;
}

/**
 * Keeps code out of the launch; unlike React.lazy, a failed load can be tried again.
 * Give each heavy library one such boundary: what two of them share, Metro loads first.
 */
export function onDemand<Module>(importModule: () => Promise<Module>): OnDemand<Module> {
  const progress: OnDemand<Module>['progress'] = createStore(() => ({ failed: false }));

  async function load() {
    try {
      const module = progress.getState().module ?? (await importModule());
      progress.setState({ module, failed: false });
      return module;
    } catch (error) {
      progress.setState({ failed: true });
      throw error;
    }
  }

  return { load, progress };
}

/** A failure shows wherever the part is next needed. */
export const tryLoading = (part: Pick<OnDemand<unknown>, 'load'>) => void part.load().catch(() => undefined);

export function useOnDemand<Module>(part: OnDemand<Module>) {
  useEffect(() => {
    if (!part.progress.getState().module) tryLoading(part);
  }, [part]);
  return useStore(part.progress);
}

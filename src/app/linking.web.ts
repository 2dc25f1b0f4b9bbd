import type { LinkingOptions } from '@react-navigation/native';
import type { Routes } from '@/shared/config/routes';

const HOME = { name: 'Home' };

// The screen goes in the query, so a reload works on any static server.
export const linking: LinkingOptions<Routes> = {
  prefixes: [],
  getPathFromState({ routes }) {
    const { name, params } = routes.at(-1) ?? { ...HOME, params: undefined };
    return routes.length > 1 ? `/?${new URLSearchParams({ screen: name, ...params })}` : '/';
  },
  getStateFromPath(path) {
    const { screen, ...params } = Object.fromEntries(new URL(path, location.origin).searchParams);
    return { routes: screen ? [HOME, { name: screen, params }] : [HOME] };
  },
};

/** So that a restart does not open the screen that failed. */
export const forgetAddress = () => history.replaceState(null, '', '/');

// Addresses exist for the browser's Back button and for reloads. A phone needs none.
import type { LinkingOptions } from '@react-navigation/native';
import type { Routes } from '@/shared/config/routes';

export const linking: LinkingOptions<Routes> | undefined = undefined;

export const forgetAddress = () => undefined;

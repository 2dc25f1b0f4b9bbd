// A browser has no documents folder, so the web build keeps no safety copy.
import type * as phone from './safetyCopy';

export const hasSafetyCopy: typeof phone.hasSafetyCopy = () => false;
export const readSafetyCopy: typeof phone.readSafetyCopy = async () => null;
export const refreshSafetyCopy: typeof phone.refreshSafetyCopy = () => undefined;
export const removeSafetyCopies: typeof phone.removeSafetyCopies = () => undefined;

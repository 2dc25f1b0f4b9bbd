// The `expo` global, through which Expo's libraries reach their native modules.
import { promised } from './eventLoop';
import { fileModules } from './fileSystem';
import { quiet } from './world';

class EventEmitter {
  addListener() {
    return { remove() {} };
  }
}

const resolves = (value?: unknown) => () => promised(() => value);
const hex = (digits: number) => Math.random().toString(16).slice(2).padEnd(digits, '0').slice(0, digits);
const LOCALE = { languageTag: 'en-US', regionCode: 'US', decimalSeparator: '.', digitGroupingSeparator: ',' };

export const expo = {
  EventEmitter,
  NativeModule: EventEmitter,
  SharedObject: EventEmitter,
  SharedRef: EventEmitter,
  getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
  modules: {
    ...fileModules,
    ExpoAsset: { downloadAsync: (url: string) => promised(() => url) },
    ExpoCrypto: { randomUUID: () => [8, 4, 4, 4, 12].map(hex).join('-') },
    ExpoCryptoAES: { EncryptionKey: class {}, SealedData: class {} },
    ExpoFetchModule: { NativeRequest: EventEmitter, NativeResponse: EventEmitter },
    ExpoFontLoader: { getLoadedFonts: () => [], loadAsync: resolves() },
    ExpoHaptics: { impactAsync: resolves() },
    ExpoLocalization: { getLocales: () => [LOCALE] },
    ExpoNetwork: { getNetworkStateAsync: resolves({ isConnected: true }) },
    ExpoSplashScreen: quiet({ preventAutoHideAsync: resolves(true) }),
    ExponentConstants: { executionEnvironment: 'bare', manifest: {} },
  },
};

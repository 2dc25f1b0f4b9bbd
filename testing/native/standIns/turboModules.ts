// The native modules of React Native and of the libraries outside Expo. Any other is missing, so code
// that needs one fails here until it is added.
import { later, queueMicrotask } from './eventLoop';
import { measuring } from './fabric';
import { Networking } from './network';
import { dialogs, job, onAndroid, outcome, quiet, reportError, SCREEN } from './world';

type Reply = (...values: unknown[]) => void;

const { storage } = job.device;
const constants = (values: object, members = {}) => quiet({ getConstants: () => values, ...members });
const repliesNo = (reply: Reply) => later(() => reply(false));

const RNCAsyncStorage = {
  multiGet(keys: string[], reply: Reply) {
    const pairs = keys.map((key) => [key, storage[key] ?? null]);
    later(() => reply(null, pairs));
  },
  multiSet: (pairs: [string, string][], reply: Reply) =>
    later(() => (Object.assign(storage, Object.fromEntries(pairs)), reply(null))),
  multiRemove: (keys: string[], reply: Reply) =>
    later(() => (keys.forEach((key) => delete storage[key]), reply(null))),
  getAllKeys: (reply: Reply) => later(() => reply(null, Object.keys(storage))),
};

const momentPicker = (action: string) => ({
  open: ({ value }: { value: number }) =>
    new Promise((answer) => {
      dialogs.moment = { shown: value, pick: (timestamp) => answer({ action, timestamp }) };
    }),
});

const ALERT_BUTTONS = { buttonPositive: -1, buttonNegative: -2, buttonNeutral: -3 };

function showAlert(labels: Record<string, string>, _onError: Reply, onAction: Reply) {
  dialogs.alert = (label) => {
    const button = Object.entries(ALERT_BUTTONS).find(([name]) => labels[name] === label);
    if (!button) throw new Error(`The dialog has no button "${label}".`);
    onAction('buttonClicked', button[1]);
  };
}

const ANDROID = {
  AccessibilityInfo: quiet({ isReduceMotionEnabled: repliesNo, isTouchExplorationEnabled: repliesNo }),
  DeviceEventManager: quiet(),
  DialogManagerAndroid: constants({ buttonClicked: 'buttonClicked', ...ALERT_BUTTONS }, { showAlert }),
  IntentAndroid: quiet({ getInitialURL: async () => null }),
  RNCDatePicker: momentPicker('dateSetAction'),
  RNCTimePicker: momentPicker('timeSetAction'),
  RNCMaterialDatePicker: quiet(),
  RNCMaterialTimePicker: quiet(),
  ShareModule: {
    share: async ({ message }: { message: string }) => (
      outcome.shared.push(message),
      { action: 'sharedAction' }
    ),
  },
  SoundManager: quiet(),
};

const IOS = {
  AccessibilityManager: quiet({
    getCurrentReduceMotionState: repliesNo,
    getCurrentVoiceOverState: repliesNo,
    getCurrentPrefersCrossFadeTransitionsState: repliesNo,
  }),
  ActionSheetManager: {
    showShareActionSheetWithOptions({ message }: { message: string }, _onError: Reply, onDone: Reply) {
      outcome.shared.push(message);
      later(() => onDone(true, null));
    },
  },
  KeyboardObserver: quiet(),
  LinkingManager: quiet({ getInitialURL: async () => null }),
  ModalManager: quiet(),
};

export const turboModules = {
  ...(onAndroid ? ANDROID : IOS),
  Appearance: quiet({ getColorScheme: () => 'dark' }),
  AppState: constants({ initialAppState: 'active' }),
  DeviceInfo: constants({ Dimensions: { window: SCREEN, screen: SCREEN } }),
  ExceptionsManager: quiet({ reportException: ({ message }: Error) => reportError(message) }),
  I18nManager: constants({ isRTL: false, doLeftAndRightSwapInRTL: true }),
  ImageLoader: quiet(),
  [onAndroid ? 'NativeAnimatedModule' : 'NativeAnimatedTurboModule']: quiet({
    // Every animation ends at once.
    startAnimatingNode: (_id: number, _node: number, { toValue }: { toValue?: number }, onEnd: Reply) =>
      later(() => onEnd({ finished: true, value: toValue })),
    queueAndExecuteBatchedOperations: undefined,
  }),
  NativeDOMCxx: quiet(measuring),
  NativeIdleCallbacksCxx: quiet({
    requestIdleCallback: (task: Reply) => later(() => task({ didTimeout: false, timeRemaining: () => 50 })),
  }),
  NativeMicrotasksCxx: { queueMicrotask },
  NativeReactNativeFeatureFlagsCxx: quiet(),
  Networking,
  PlatformConstants: constants({
    reactNativeVersion: { major: 0, minor: 86, patch: 3 },
    ...(onAndroid ? { Version: 35 } : { osVersion: '18.0', interfaceIdiom: 'phone' }),
  }),
  RNCAsyncStorage,
  RNCSafeAreaContext: constants({}),
  RNGestureHandlerModule: quiet({ install: () => true }),
  RNSModule: quiet(),
  SourceCode: constants({ scriptURL: onAndroid ? 'assets://index.android.bundle' : 'file:///main.jsbundle' }),
  StatusBarManager: constants({ HEIGHT: 47 }),
};

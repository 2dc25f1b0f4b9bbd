import type { ExpoConfig } from 'expo/config';
import { colors } from './src/shared/styles/tokens.json';
import { version } from './package.json';

const APP_ID = 'app.officiating.ledger';

const config: ExpoConfig = {
  name: 'Officiating',
  slug: 'sports-officiating-management',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: colors.page,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    // AsyncStorage leaves its data out of device backups unless told otherwise.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: APP_ID,
    allowBackup: true,
    // Expo's template asks for these. Files come and go through the system's pickers, which need none.
    blockedPermissions: ['SYSTEM_ALERT_WINDOW', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'].map(
      (name) => `android.permission.${name}`,
    ),
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: colors.page },
  },
  web: { output: 'single', favicon: './assets/icon.png', themeColor: colors.page },
  plugins: [
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: colors.page }],
    '@react-native-community/datetimepicker',
    './plugins/withLargeDatabase',
  ],
  experiments: { reactCompiler: true },
};

export default config;

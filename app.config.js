// A debug build needs the network to reach Metro. Every other build has the permission removed.
const isDebugBuild = process.env.APP_VARIANT === 'debug';

const UNUSED_PERMISSIONS = ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW', 'VIBRATE'];

module.exports = {
  name: 'Workings',
  slug: 'workings',
  scheme: 'workings',
  version: require('./package.json').version,
  platforms: ['ios', 'android', 'web'],
  icon: './assets/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  updates: { enabled: false },
  ios: { bundleIdentifier: 'app.workings.solver', supportsTablet: true, config: { usesNonExemptEncryption: false } },
  android: {
    package: 'app.workings.solver',
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#1D4ED0',
    },
    allowBackup: false,
    blockedPermissions: [...(isDebugBuild ? [] : ['INTERNET']), ...UNUSED_PERMISSIONS].map(
      (name) => `android.permission.${name}`,
    ),
  },
  web: { output: 'single', favicon: './assets/splash.png' },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: '#F2F4F8',
        dark: { backgroundColor: '#0F1319' },
      },
    ],
  ],
};

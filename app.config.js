const { ios: englishPermissionTexts } = require('./assets/locales/en.json');

const BUNDLE_IDENTIFIER = 'com.askolotl.app';
const BRAND_COLOR = '#059669';

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Askolotl',
  slug: 'askolotl',
  scheme: 'askolotl',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  locales: {
    en: './assets/locales/en.json',
    es: './assets/locales/es.json',
    'zh-Hans': './assets/locales/zh.json',
  },
  ios: {
    bundleIdentifier: BUNDLE_IDENTIFIER,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...englishPermissionTexts,
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      // The install number and its daily count are all that the server keeps.
      NSPrivacyCollectedDataTypes: ['DeviceID', 'OtherUsageData'].map((type) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
        NSPrivacyCollectedDataTypeLinked: false,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
      NSPrivacyAccessedAPITypes: Object.entries({
        DiskSpace: 'E174.1',
        FileTimestamp: 'C617.1',
        SystemBootTime: '35F9.1',
        UserDefaults: 'CA92.1',
      }).map(([category, reason]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: [reason],
      })),
    },
  },
  android: {
    package: BUNDLE_IDENTIFIER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.gms.permission.AD_ID',
    ],
  },
  plugins: [
    // Below API 29 the camera needs the storage permission that is blocked above.
    ['expo-build-properties', { android: { minSdkVersion: 29 } }],
    'expo-iap',
    'expo-image-picker',
    ['expo-localization', { supportedLocales: ['en', 'es', 'zh-Hans'] }],
    ['expo-router', { sitemap: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-speech-recognition',
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 180,
        backgroundColor: BRAND_COLOR,
      },
    ],
    './plugins/with-backup-exclusion',
  ],
};

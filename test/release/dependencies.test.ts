import lockFile from '../../package-lock.json';

const TRACKING_PACKAGE_PATTERN =
  /adjust|admob|amplitude|analytics|applovin|appsflyer|bugsnag|crashlytics|datadog|expo-insights|expo-observe|expo-updates|fbsdk|firebase|mixpanel|mobile-ads|newrelic|onesignal|posthog|react-native-purchases|rollbar|@segment|sentry|tracking/;

it('has no analytics, advertising or crash-reporting package at runtime', () => {
  const runtimePackages = Object.entries(lockFile.packages)
    .filter(([, { dev }]) => !dev)
    .map(([path]) => path);

  expect(runtimePackages).toContain('node_modules/expo');
  expect(runtimePackages.filter((path) => TRACKING_PACKAGE_PATTERN.test(path))).toEqual([]);
});

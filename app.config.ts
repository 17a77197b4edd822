import type { ExpoConfig } from 'expo/config';

// docs/development/building.md explains the native setup; test/phone-build checks the result.

const appId = process.env.DASHCAM_APP_ID || 'app.dashcam.recorder';
const mapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY || undefined;
const withoutEngine = process.env.DASHCAM_ROUTE_ENGINE === 'off';

/** The app opens on Record, which is dark in both themes. */
const BLACK = '#000000';

const config: ExpoConfig = {
  name: 'Dash Cam',
  slug: 'dash-camera-recording',
  scheme: 'dashcam',
  version: '1.1.0',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: appId,
    infoPlist: {
      NSCameraUsageDescription: 'The camera records the road ahead.',
      NSLocalNetworkUsageDescription:
        'Regions and directions come from your own computer, if it is on this network.',
      UIBackgroundModes: ['audio'],
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: appId,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: BLACK,
    },
    permissions: [
      'CAMERA',
      'HIGH_SAMPLING_RATE_SENSORS',
      // expo-task-manager delivers each fix as a persisted job, which throws without this.
      'RECEIVE_BOOT_COMPLETED',
    ].map((name) => `android.permission.${name}`),
    // What the template and the libraries ask for, and the app never uses.
    blockedPermissions: [
      'ACCESS_WIFI_STATE',
      'ACTIVITY_RECOGNITION',
      // With it, expo-audio switches the speakerphone on, which takes sound off the car's Bluetooth.
      'MODIFY_AUDIO_SETTINGS',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_VISUAL_USER_SELECTED',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_SETTINGS',
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/images/favicon.png' },
  plugins: [
    'expo-router',
    './plugins/with-no-background-fetch',
    './plugins/with-no-device-transfer',
    './plugins/with-every-mount',
    './plugins/with-current-shortcut',
    ...(withoutEngine ? ['./plugins/without-route-engine'] : []),
    [
      'expo-build-properties',
      {
        android: { minSdkVersion: 26, usesCleartextTraffic: true },
        ios: { enableSceneSupport: true },
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/images/splash.png', imageWidth: 160, backgroundColor: BLACK },
    ],
    [
      'expo-audio',
      {
        microphonePermission: 'The microphone adds sound to your clips while Audio is on.',
        enableBackgroundPlayback: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your position and speed are stored with each clip, and guide you along a route.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/images/notification-icon.png',
      },
    ],
    ['expo-sensors', { motionPermission: false }],
    [
      'expo-media-library',
      {
        savePhotosPermission: 'Clips and snapshots that you export are added to your photos.',
        photosPermission: false,
        granularPermissions: [],
      },
    ],
    [
      'expo-quick-actions',
      {
        androidIcons: {
          shortcut_record: {
            foregroundImage: './assets/images/shortcut-icon.png',
            backgroundColor: BLACK,
          },
        },
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKey }],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: { hasAndroidMapsKey: mapsKey !== undefined },
};

export default config;

const { version } = require('./package.json');

const BACKGROUND = '#09091A';
const ACCENT = '#8947CA';
const APP_ID = process.env.LINESIDE_APP_ID ?? 'app.lineside.panel';

module.exports = {
    name: 'Lineside',
    slug: 'lineside',
    version,
    scheme: 'lineside',
    platforms: ['ios', 'android'],
    orientation: 'default',
    userInterfaceStyle: 'dark',
    backgroundColor: BACKGROUND,
    icon: './assets/icon.png',
    locales: { en: './locales/native/en.json', de: './locales/native/de.json' },
    ios: {
        bundleIdentifier: APP_ID,
        supportsTablet: true,
        infoPlist: require('./locales/native/en.json').ios,
    },
    android: {
        package: APP_ID,
        adaptiveIcon: {
            foregroundImage: './assets/icon-foreground.png',
            monochromeImage: './assets/icon-foreground.png',
            backgroundColor: BACKGROUND,
        },
        // A cloud backup would carry a plant's addresses and alarm history off the phone.
        allowBackup: false,
        googleServicesFile: process.env.LINESIDE_GOOGLE_SERVICES_FILE,
        permissions: ['INTERNET', 'ACCESS_NETWORK_STATE', 'POST_NOTIFICATIONS', 'VIBRATE'],
        blockedPermissions: [
            'android.permission.READ_EXTERNAL_STORAGE',
            'android.permission.WRITE_EXTERNAL_STORAGE',
            'android.permission.RECORD_AUDIO',
            'android.permission.SYSTEM_ALERT_WINDOW',
        ],
    },
    plugins: [
        // The sitemap is a developer's page that any link could open, outside the app's own layout and its guards.
        ['expo-router', { sitemap: false }],
        'expo-sqlite',
        'expo-web-browser',
        'react-native-quick-crypto',
        ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 200, backgroundColor: BACKGROUND }],
        ['expo-secure-store', { faceIDPermission: false }],
        ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
        ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT, defaultChannel: 'alarms' }],
        ['expo-localization', { supportedLocales: ['en', 'de'] }],
        ['expo-build-properties', { android: { usesCleartextTraffic: false } }],
    ],
};

import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import StartFailure from './components/StartFailure';
import { COLORS } from './constants/colors';
import { FONT_FILES } from './constants/fontFiles';
import TouchWatcher from './features/runner/components/TouchWatcher';
import KeepAwake from './features/settings/components/KeepAwake';
import useOrientationRule from './hooks/useOrientationRule';
import { RuntimeContext } from './hooks/useRuntime';
import useStartedRuntime from './hooks/useStartedRuntime';
import { ROUTES } from './routes';

// One element for every render: ExpoRoot remounts all its screens if it renders again, as when a tablet is turned.
const ROUTER = <ExpoRoot context={ROUTES} />;

SplashScreen.preventAutoHideAsync();

/** `services` is all that the app needs of the phone: see `services/phone/phoneServices.js`. */
export default function App({ services }) {
    const [hasFonts, fontError] = useFonts(FONT_FILES);
    const { runtime, error, retry } = useStartedRuntime(services);
    // A machine can be run in the system font too.
    const isReady = Boolean((hasFonts || fontError) && (runtime || error));
    useOrientationRule();

    useEffect(() => {
        if (isReady) {
            SplashScreen.hide();
        }
    }, [isReady]);

    return (
        <GestureHandlerRootView style={styles.root}>
            <StatusBar style="light" />
            {isReady && error && <StartFailure onRetry={retry} />}
            {isReady && runtime && (
                <RuntimeContext value={runtime}>
                    <KeepAwake />
                    <TouchWatcher>{ROUTER}</TouchWatcher>
                </RuntimeContext>
            )}
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({
    root: { flex: 1, backgroundColor: COLORS.background },
});

import { Stack } from 'expo-router';
import ScreenProviders from '../components/ScreenProviders';
import SignInPrompt from '../features/account/components/SignInPrompt';
import AlarmBannerHost from '../features/alarms/components/AlarmBannerHost';
import CrashOffer from '../features/crash/components/CrashOffer';
import CrashScreen from '../features/crash/components/CrashScreen';
import KioskGate from '../features/kiosk/components/KioskGate';
import useIsLocked from '../features/kiosk/hooks/useIsLocked';
import PushOpener from '../features/push/components/PushOpener';

function behindKioskGate({ route, children }) {
    return <KioskGate route={route}>{children}</KioskGate>;
}

export function ErrorBoundary({ error, retry }) {
    return (
        <ScreenProviders>
            <CrashScreen error={error} onRetry={retry} />
        </ScreenProviders>
    );
}

export default function RootLayout() {
    const isLocked = useIsLocked();
    return (
        <ScreenProviders>
            <AlarmBannerHost>
                <Stack screenOptions={{ headerShown: false }} screenLayout={behindKioskGate}>
                    <Stack.Screen name="index" />
                    <Stack.Protected guard={!isLocked}>
                        <Stack.Screen name="(tabs)" />
                        <Stack.Screen name="connection-editor" />
                        <Stack.Screen name="project-import" />
                        <Stack.Screen name="panel-settings" />
                        <Stack.Screen name="sign-in" />
                        <Stack.Screen name="signed-in" />
                    </Stack.Protected>
                    {/* From iOS 26 a swipe anywhere goes back, as wiping the glass would. */}
                    <Stack.Screen
                        name="runner/[connectionId]"
                        options={{ gestureEnabled: !isLocked, fullScreenGestureEnabled: false }}
                    />
                </Stack>
            </AlarmBannerHost>
            <CrashOffer />
            <PushOpener />
            <SignInPrompt />
        </ScreenProviders>
    );
}

import { FONT_FILES } from '@lineside/mobile/constants/fontFiles';
import { useFonts } from 'expo-font';
import Lock from 'lucide-react-native/icons/lock';
import { ErrorBoundary } from 'react-error-boundary';
import { useStore } from 'zustand';
import EmptyState from './components/EmptyState';
import Toast from './components/Toast';
import OtherTabNotice from './features/autosave/components/OtherTabNotice';
import { sessionStore } from './features/autosave/services/workSession';
import FileDialogs from './features/files/components/FileDialogs';
import CrashNotice from './features/frame/components/CrashNotice';
import Frame from './features/frame/components/Frame';

export default function App() {
    const [hasFonts, fontError] = useFonts(FONT_FILES);
    const phase = useStore(sessionStore, (session) => session.phase);

    if (!window.isSecureContext) {
        return (
            <EmptyState
                icon={Lock}
                title="Open the designer over HTTPS, or on localhost"
                hint="Only there will a browser compute a project’s checksum."
            />
        );
    }
    if (phase === 'loading' || !(hasFonts || fontError)) {
        return null;
    }
    if (phase === 'waiting') {
        return <OtherTabNotice />;
    }
    return (
        <>
            <ErrorBoundary FallbackComponent={CrashNotice}>
                <Frame />
            </ErrorBoundary>
            <FileDialogs />
            <Toast />
        </>
    );
}

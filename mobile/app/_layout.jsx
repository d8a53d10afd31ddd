import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { I18nextProvider } from 'react-i18next';
import ToastProvider from '../components/ToastProvider';
import { COLORS } from '../constants/colors';
import useI18n from '../hooks/useI18n';
import useSetting from '../hooks/useSetting';

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: COLORS.background } };

export default function RootLayout() {
    const i18n = useI18n(useSetting('language'));
    return (
        <I18nextProvider i18n={i18n}>
            <ThemeProvider value={THEME}>
                <ToastProvider>
                    <Stack screenOptions={{ headerShown: false }} />
                </ToastProvider>
            </ThemeProvider>
        </I18nextProvider>
    );
}

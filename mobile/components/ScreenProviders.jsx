import { DarkTheme, ThemeProvider } from 'expo-router';
import { I18nextProvider } from 'react-i18next';
import { COLORS } from '../constants/colors';
import useI18n from '../hooks/useI18n';
import useSetting from '../hooks/useSetting';
import ToastProvider from './ToastProvider';

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: COLORS.background } };

/** The language, theme and toasts that every screen needs. */
export default function ScreenProviders({ children }) {
    const i18n = useI18n(useSetting('language'));
    return (
        <I18nextProvider i18n={i18n}>
            <ThemeProvider value={THEME}>
                <ToastProvider>{children}</ToastProvider>
            </ThemeProvider>
        </I18nextProvider>
    );
}

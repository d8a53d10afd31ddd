import '@expo/metro-runtime';
import './global.css';
import { COLORS } from '@lineside/mobile/constants/colors';
import { FONTS } from '@lineside/mobile/utils/textPresets';
import { registerRootComponent } from 'expo';
import App from './App';
import { runWorkSession } from './features/autosave/services/workSession';

// The style sheets take the app's colours and faces by name, as in var(--accent) and var(--semibold).
for (const [name, value] of Object.entries({ ...COLORS, ...FONTS })) {
    document.documentElement.style.setProperty(`--${name}`, value);
}

if (window.isSecureContext) {
    runWorkSession();
}
registerRootComponent(App);

import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import Preview from './Preview';
import './preview.css';
import { handBackSignIn } from './previewBrowser';

// The sign-in window must not start a second app: the browser's SQLite works in one tab at a time.
if (!handBackSignIn()) {
    registerRootComponent(Preview);
}

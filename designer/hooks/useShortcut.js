import { useHotkeys } from 'react-hotkeys-hook';

function isBehindDialog() {
    return document.querySelector('dialog[open]') !== null;
}

/**
 * A keyboard shortcut, such as 'mod+z', which rests while a dialog is open. Keys go by their character, since Y and Z
 * change places on a German keyboard.
 */
export default function useShortcut(keys, onPress, { worksInFields = false } = {}) {
    useHotkeys(keys, onPress, {
        useKey: true,
        preventDefault: true,
        enableOnFormTags: worksInFields,
        ignoreEventWhen: isBehindDialog,
    });
}

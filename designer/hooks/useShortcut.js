import { useHotkeys } from 'react-hotkeys-hook';

/** An open dialog has the keyboard, and a search box has its own undo. */
function isForSomethingElse({ target, key }) {
    return document.querySelector('dialog[open]') !== null || (target.type === 'search' && /^[yz]$/i.test(key));
}

/**
 * A keyboard shortcut, such as 'mod+z'. Keys go by their character, since Y and Z change places
 * on a German keyboard.
 */
export default function useShortcut(keys, onPress, { worksInFields = false } = {}) {
    useHotkeys(keys, onPress, {
        useKey: true,
        preventDefault: true,
        enableOnFormTags: worksInFields,
        ignoreEventWhen: isForSomethingElse,
    });
}

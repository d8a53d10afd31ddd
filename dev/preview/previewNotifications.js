const PERMISSION_KEY = 'preview.notificationPermission';

const permission = async () => localStorage.getItem(PERMISSION_KEY) ?? 'undetermined';
const neverCalled = () => () => null;

function ask() {
    localStorage.setItem(
        PERMISSION_KEY,
        window.confirm('Allow Lineside to send notifications?') ? 'granted' : 'denied',
    );
    return permission();
}

/** The browser's own question stands in for the phone's prompt, and for its system settings. */
export const previewNotifications = {
    permission,
    requestPermission: ask,
    openSystemSettings: ask,
    deviceToken: async () => ({ platform: 'android', token: 'preview' }),
    onTokenChange: neverCalled,
    onTap: neverCalled,
};

import * as WebBrowser from 'expo-web-browser';

const RETURN_URL = 'lineside://signed-in';

export const phoneBrowser = {
    returnUrl: RETURN_URL,

    /** Android may give null after a sign-in that worked, and hand the link to the router instead. */
    async openSignIn(url) {
        const result = await WebBrowser.openAuthSessionAsync(url, RETURN_URL, { preferEphemeralSession: true });
        return result.type === 'success' ? result.url : null;
    },
};

const RETURN_PATH = '/signed-in';
const CLOSED_CHECK_MS = 500;

/** In the sign-in window, hands the link that it came back with to the app's own tab. Says whether it did. */
export function handBackSignIn() {
    const isSignInWindow = window.opener !== null && window.location.pathname === RETURN_PATH;
    if (isSignInWindow) {
        window.opener.postMessage(window.location.href, window.location.origin);
    }
    return isSignInWindow;
}

/** A pop-up window stands in for the system browser. */
export const previewBrowser = {
    returnUrl: window.location.origin + RETURN_PATH,

    openSignIn(url) {
        const popup = window.open(url, 'sign-in', 'width=420,height=720');
        return new Promise((resolve) => {
            const timer = setInterval(() => (!popup || popup.closed) && finish(null), CLOSED_CHECK_MS);

            function handleMessage({ source, origin, data }) {
                if (source === popup && origin === window.location.origin) {
                    finish(data);
                }
            }

            function finish(link) {
                clearInterval(timer);
                window.removeEventListener('message', handleMessage);
                popup?.close();
                resolve(link);
            }

            window.addEventListener('message', handleMessage);
        });
    },
};

const AFTER_SIGN_IN = '/connections';
// A path inside the app, short enough for the secure store. The router would open "//host" in the browser.
const APP_PATH = /^\/[a-z].{0,400}$/;

/** The Sign-in screen, which goes on to `next` afterwards. */
export function signInHref(next) {
    return { pathname: '/sign-in', params: { next } };
}

/** Where a sign-in ends. Any link can bring a `next`, so it is checked. */
export function destinationOf(next) {
    return typeof next === 'string' && APP_PATH.test(next) ? next : AFTER_SIGN_IN;
}

// Keeps the page's `data-live` parts up to date, and says so when it cannot. Forms with typed text lie outside them.
const REFRESH_MS = 1000;
const TIMEOUT_MS = 4000;
const UNAUTHORIZED = 401;
const NOT_ANSWERING = 'The gateway does not answer, so this page is out of date. Check that it is still running.';
const RESTARTED = 'The gateway was restarted, so this page is out of date. Open the new link that it printed.';
const GONE = 'This page is out of date. Go to the overview.';

const banner = document.querySelector('#out-of-date');

function replaceChangedParts(html) {
    const page = new DOMParser().parseFromString(html, 'text/html');
    for (const part of document.querySelectorAll('[data-live]')) {
        const fresh = page.querySelector(`[data-live="${part.dataset.live}"]`);
        if (!fresh?.isEqualNode(part)) {
            part.replaceWith(fresh ?? '');
        }
    }
}

/** Resolves with why the page could not be brought up to date, or null. */
async function refresh() {
    const response = await fetch(document.body.dataset.livePath, { signal: AbortSignal.timeout(TIMEOUT_MS) });
    if (!response.ok) {
        return response.status === UNAUTHORIZED ? RESTARTED : GONE;
    }
    replaceChangedParts(await response.text());
    return null;
}

async function keepRefreshing() {
    const problem = await refresh().catch(() => NOT_ANSWERING);
    const sentence = banner.querySelector('span');
    // A screen reader announces an alert again each time its text is set.
    if (problem && problem !== sentence.textContent) {
        sentence.textContent = problem;
    }
    banner.hidden = !problem;
    setTimeout(keepRefreshing, REFRESH_MS);
}

setTimeout(keepRefreshing, REFRESH_MS);

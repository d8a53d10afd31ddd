// The pages work without this script. It guards against double clicks, copies, and shows times in the reader's zone.
const COPIED_MS = 2000;
const DOUBLE_CLICK_MS = 1500;

let lastSubmitAt = -Infinity;
document.addEventListener('submit', (event) => {
    if (event.timeStamp - lastSubmitAt < DOUBLE_CLICK_MS) {
        event.preventDefault();
    }
    lastSubmitAt = event.timeStamp;
});

for (const button of document.querySelectorAll('[data-copy]')) {
    const label = [...button.childNodes];
    button.addEventListener('click', async () => {
        try {
            await navigator.clipboard.writeText(button.dataset.copy);
            button.textContent = 'Copied';
        } catch {
            button.textContent = 'Copy it by hand';
        }
        setTimeout(() => button.replaceChildren(...label), COPIED_MS);
    });
}

for (const time of document.querySelectorAll('time[datetime]')) {
    const timeStyle = time.dataset.timeStyle ?? 'medium';
    time.textContent = new Date(time.dateTime).toLocaleString(undefined, { dateStyle: 'medium', timeStyle });
}

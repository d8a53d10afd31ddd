// The pages work without this script. It adds the copy buttons and shows times in the reader's own zone.
const COPIED_MS = 2000;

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

export const previewFiles = {
    pick() {
        const input = Object.assign(document.createElement('input'), { type: 'file' });
        return new Promise((resolve) => {
            input.oncancel = () => resolve(null);
            input.onchange = () => {
                const [file] = input.files;
                resolve({ name: file.name, sizeBytes: file.size, text: () => file.text() });
            };
            input.click();
        });
    },

    /** A download stands in for the share sheet. */
    async share({ name, mimeType, text }) {
        const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
        Object.assign(document.createElement('a'), { href, download: name }).click();
        URL.revokeObjectURL(href);
    },
};

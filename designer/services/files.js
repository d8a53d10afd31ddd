/** Resolves with the file that was chosen, or null. `accept` lists extensions, as in '.csv,.xlsx'. */
export function pickFile(accept) {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    return new Promise((resolve) => {
        input.addEventListener('change', () => resolve(input.files[0]));
        input.addEventListener('cancel', () => resolve(null));
        input.click();
    });
}

export function downloadFile({ name, mimeType, text }) {
    const link = document.createElement('a');
    link.download = name;
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.click();
    URL.revokeObjectURL(link.href);
}

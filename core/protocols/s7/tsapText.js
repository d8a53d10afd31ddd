// As LOGO! Soft Comfort shows it, 02.00, or as other tools do, 0x0200.
const TSAP = /^([0-9a-f]{2}\.[0-9a-f]{2}|(0x)?[0-9a-f]{4})$/i;

/** The TSAP that was typed, or null if the text is not one. */
export function parseTsap(text) {
    return TSAP.test(text.trim()) ? Number.parseInt(text.replace('.', ''), 16) : null;
}

export function formatTsap(tsap) {
    const digits = tsap.toString(16).toUpperCase().padStart(4, '0');
    return `${digits.slice(0, 2)}.${digits.slice(2)}`;
}

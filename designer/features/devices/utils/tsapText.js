const TSAP = /^(?:0x)?([0-9a-f]{2})\.?([0-9a-f]{2})$/i;

/** A TSAP from 02.00 or 0x0200. As with any number field, blank is undefined and other text stays text. */
export function readTsap(text) {
    const [, high, low] = TSAP.exec(text.trim()) ?? [];
    return high ? Number.parseInt(high + low, 16) : text.trim() || undefined;
}

export function writeTsap(tsap) {
    return tsap.toString(16).toUpperCase().padStart(4, '0').replace(/..$/, '.$&');
}

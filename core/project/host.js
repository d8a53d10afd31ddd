import * as z from 'zod';

// Windows PCs, which run many OPC UA servers, may have an underscore in their name.
const HOST_NAME = /^[\w-]+(\.[\w-]+)*\.?$/;

/** Whether text is an IP address or a host name, with no port, path or login. */
export function isHost(text) {
    if (text.includes(':')) {
        return z.ipv6().safeParse(text).success;
    }
    // A resolver would take 192.168.1 or 192.168.1.010 for some other machine's address.
    return /^[\d.]+$/.test(text) ? z.ipv4().safeParse(text).success : HOST_NAME.test(text);
}

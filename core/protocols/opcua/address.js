import { base64 } from '@scure/base';
import { opcuaError } from './errors.js';

// OPC 10000-6, 5.3.1.10 and 5.3.1.11:
//
//   node id   = [namespace ";"] identifier
//   namespace = "ns=" index | "nsu=" URI, with ";" written %3B and "%" written %25
//   identifier = "i=" number | "s=" text | "g=" GUID | "b=" Base64
const NODE_ID = /^(?:ns=(\d+);|nsu=([^;]+);)?([isgb])=(.+)$/;
const GUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const MAX_NAMESPACE_INDEX = 0xffff;
const MAX_NUMBER = 0xffffffff;

const IDENTIFIER_PARSERS = {
    i(text) {
        if (!/^\d+$/.test(text) || Number(text) > MAX_NUMBER) {
            throw opcuaError('opcuaNumberInvalid');
        }
        return { kind: 'number', identifier: Number(text) };
    },
    s: (text) => ({ kind: 'string', identifier: text }),
    g(text) {
        if (!GUID.test(text)) {
            throw opcuaError('opcuaGuidInvalid');
        }
        return { kind: 'guid', identifier: text.toLowerCase() };
    },
    b(text) {
        try {
            return { kind: 'bytes', identifier: base64.decode(text) };
        } catch {
            throw opcuaError('opcuaBytesInvalid');
        }
    },
};

/** Gives `{ namespace, kind, identifier }`. The namespace is an index, or a URI for the session to look up. */
export function parseAddress({ address }) {
    const match = NODE_ID.exec(address.trim());
    if (!match) {
        throw opcuaError('opcuaAddressInvalid');
    }
    const [, index = '0', uri, letter, identifier] = match;
    if (Number(index) > MAX_NAMESPACE_INDEX) {
        throw opcuaError('opcuaNamespaceTooLarge');
    }
    const namespace = uri ? uri.replace(/%3B|%25/gi, decodeURIComponent) : Number(index);
    return { namespace, ...IDENTIFIER_PARSERS[letter](identifier) };
}

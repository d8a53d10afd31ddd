import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const require = createRequire(import.meta.url);

/** Serve this folder at `/assets`. */
export const WEB_FOLDER = fileURLToPath(new URL('public', import.meta.url));

const icons = new Map();

/** A Lucide icon as markup, to put into a page unescaped. */
export function icon(name) {
    if (!icons.has(name)) {
        const file = readFileSync(require.resolve(`lucide-static/icons/${name}.svg`), 'utf8');
        icons.set(name, file.replace('<svg', '<svg aria-hidden="true"'));
    }
    return icons.get(name);
}

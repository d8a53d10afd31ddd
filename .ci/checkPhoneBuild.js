// Generates the native projects and the iOS and Android bundles, and checks that only the product is in them.
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const ROOT = path.join(import.meta.dirname, '..');
const MOBILE = path.join(ROOT, 'mobile');
const EXPO = path.join(ROOT, 'node_modules/expo/bin/cli');
const NOT_PRODUCT = /^\/(dev|test|bench)\/|^\/(core|mobile)\/.*\.test\.jsx?$/;

function expo(cwd, ...args) {
    execFileSync(process.execPath, [EXPO, ...args], { cwd, stdio: 'inherit' });
}

// In a copy, since prebuild rewrites package.json and leaves the native projects behind.
function checkPrebuild(scratch) {
    const copy = path.join(scratch, 'mobile');
    cpSync(MOBILE, copy, { recursive: true });
    symlinkSync(path.join(ROOT, 'node_modules'), path.join(scratch, 'node_modules'), 'junction');
    expo(copy, 'prebuild', '--no-install');
}

function checkBundle(output, platform) {
    const folder = path.join(output, '_expo/static/js', platform);
    const sources = readdirSync(folder)
        .filter((name) => name.endsWith('.map'))
        .flatMap((name) => JSON.parse(readFileSync(path.join(folder, name), 'utf8')).sources);
    if (!sources.includes('/mobile/index.js')) {
        throw new Error(`The ${platform} bundle does not start from the release entry.`);
    }
    const strays = sources.filter((source) => NOT_PRODUCT.test(source));
    if (strays.length > 0) {
        throw new Error(`The ${platform} bundle holds development code:\n${strays.join('\n')}`);
    }
    console.log(`The ${platform} bundle has ${sources.length} modules, none from dev/, test/ or bench/.`);
}

const scratch = mkdtempSync(path.join(tmpdir(), 'lineside-phone-'));
try {
    checkPrebuild(scratch);
    const output = path.join(scratch, 'export');
    // Hermes's compiler is not built for Linux on Arm.
    const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
    expo(MOBILE, 'export', '--source-maps', '--output-dir', output, ...bytecode);
    checkBundle(output, 'ios');
    checkBundle(output, 'android');
} finally {
    rmSync(scratch, { recursive: true });
}

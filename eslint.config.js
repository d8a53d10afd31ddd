import babelParser from '@babel/eslint-parser';
import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier/flat';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const TESTS = ['**/*.test.{js,jsx}'];
const CONFIG_FILES = ['**/*.config.{js,cjs}', 'mobile/plugins/**'];

function folders(names, message) {
    return { regex: `^(@lineside/|(\\.\\./)+)(${names.join('|')})(/|$)`, message };
}

const NO_TOOLING = folders(
    ['dev', 'dev-phone', 'preview', 'test', 'bench'],
    'The product works with dev/, test/ and bench/ deleted.',
);
const NO_NODE = { regex: '^node:', message: 'This code also runs where Node is not.' };
const LUCIDE_SINGLY = { regex: '^lucide-react-native$', message: 'Import each icon from lucide-react-native/icons/.' };

// Who may import whom.
const FORBIDDEN_IMPORTS = {
    core: [
        folders(['mobile', 'gateway', 'server', 'designer'], 'core/ imports no other part.'),
        NO_NODE,
        { regex: '^(react|expo|@nestjs)', message: 'core/ takes portable libraries only.' },
    ],
    mobile: [folders(['gateway', 'server', 'designer'], 'The app imports core/ only.'), NO_NODE, LUCIDE_SINGLY],
    gateway: [folders(['mobile', 'server', 'designer'], 'The gateway imports core/ only.')],
    server: [
        folders(['mobile', 'gateway', 'designer'], 'The server imports core/ only.'),
        {
            regex: '^@lineside/core/(?!remote/|clock)',
            message: 'The server takes only the message schemas and the clock of core/.',
        },
    ],
    designer: [
        folders(['gateway', 'server'], 'The designer imports core/ and the app only.'),
        {
            regex: '^@lineside/mobile/(app|services|features/(?!runner/(elements|utils)/))',
            message: 'The designer takes only the element views, their rules and the tokens of the app.',
        },
        NO_NODE,
        LUCIDE_SINGLY,
    ],
};

const HERMES = 'Hermes does not have this.';
const HERMES_RULES = {
    'no-restricted-globals': [
        'error',
        ...['Buffer', 'crypto', 'document', 'window', 'localStorage'].map((name) => ({ name, message: HERMES })),
        { name: '__DEV__', message: 'Product code does not ask where it runs.' },
    ],
    'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES },
        { object: 'Object', property: 'groupBy', message: HERMES },
        { object: 'Map', property: 'groupBy', message: HERMES },
        { object: 'Intl', property: 'PluralRules', message: HERMES },
        { object: 'Intl', property: 'RelativeTimeFormat', message: HERMES },
        { object: 'Intl', property: 'ListFormat', message: HERMES },
    ],
    'no-restricted-syntax': [
        'error',
        {
            selector: "NewExpression[callee.name='TextDecoder'][arguments.length>0][arguments.0.value!='utf-8']",
            message: 'Hermes decodes UTF-8 only.',
        },
        {
            selector: "BinaryExpression[left.object.name='Platform'][right.value='web']",
            message: 'The app is built for the phone. A dev entry hands stand-ins in.',
        },
    ],
};

export default defineConfig([
    globalIgnores(['**/dist/', '**/.expo/', 'mobile/ios/', 'mobile/android/', 'dev/.state/', '**/test-results/']),
    { files: ['**/*.{js,jsx,cjs}'], extends: [js.configs.recommended] },
    {
        files: ['{mobile,designer,dev/preview,dev/phone}/**/*.{js,jsx}', 'test/**/*.jsx'],
        extends: [expo],
        settings: { react: { version: '19.2' } },
        // The bundler and the tests resolve every import. This rule cannot follow a package's `exports`.
        rules: { 'import/no-unresolved': 'off' },
    },
    { files: ['core/**'], languageOptions: { globals: globals['shared-node-browser'] } },
    {
        files: ['{gateway,server,web,dev,test,bench,.ci}/**', ...CONFIG_FILES, ...TESTS],
        languageOptions: { globals: globals.node },
    },
    { files: ['{gateway,server,web}/public/**', 'test/browser/**'], languageOptions: { globals: globals.browser } },
    { files: ['test/**', ...TESTS], ignores: ['test/browser/**'], languageOptions: { globals: globals.jest } },
    {
        files: ['{gateway,server}/src/**/*.js'],
        languageOptions: {
            parser: babelParser,
            parserOptions: {
                requireConfigFile: false,
                babelOptions: { parserOpts: { plugins: ['decorators-legacy'] } },
            },
        },
    },
    ...Object.entries(FORBIDDEN_IMPORTS).map(([folder, patterns]) => ({
        files: [`${folder}/**`],
        ignores: [...TESTS, ...CONFIG_FILES],
        rules: { 'no-restricted-imports': ['error', { patterns: [NO_TOOLING, ...patterns] }] },
    })),
    { files: ['{core,mobile}/**'], ignores: [...TESTS, ...CONFIG_FILES], rules: HERMES_RULES },
    prettier,
    {
        files: ['**/*.{js,jsx,cjs}'],
        rules: {
            curly: 'error',
            eqeqeq: 'error',
            'prefer-const': 'error',
            'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
        },
    },
]);

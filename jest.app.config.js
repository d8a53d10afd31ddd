// These packages ship only ES modules or untranspiled React Native code.
const TRANSPILED_PACKAGES = [
    '(jest-)?react-native',
    '@react-native',
    'expo',
    '@expo',
    'standard-navigation',
    '@scure',
    'canonicalize',
    'jose',
];

// Everything that Metro bundles: the app, the designer, and the `.test.jsx` files that drive their screens.
export default {
    preset: 'jest-expo',
    roots: ['mobile', 'designer', 'test'],
    testMatch: ['<rootDir>/(mobile|designer)/**/*.test.js', '**/*.test.jsx'],
    // The tag readers also run on plain Node, and are tested there.
    testPathIgnorePatterns: ['/node_modules/', '<rootDir>/designer/features/tag-import/'],
    modulePathIgnorePatterns: ['<rootDir>/(mobile|designer)/dist/'],
    transform: {
        '\\.[jt]sx?$': [
            'babel-jest',
            {
                configFile: './mobile/babel.config.js',
                plugins: ['@babel/plugin-transform-dynamic-import'],
                caller: { name: 'metro', bundler: 'metro', platform: 'ios' },
            },
        ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`],
    moduleNameMapper: {
        // It is exported to `import` only, and Babel turns that into `require`.
        '^canonicalize$': '<rootDir>/node_modules/canonicalize/lib/canonicalize.js',
        // Lucide's React Native build is `.mjs`, which Jest would not transpile.
        '^lucide-react-native/icons/(.+)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    setupFilesAfterEnv: ['<rootDir>/test/support/app/setup.js'],
    testTimeout: 60000,
};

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
    modulePathIgnorePatterns: ['<rootDir>/(mobile|designer)/dist/'],
    transform: {
        '\\.[jt]sx?$': [
            'babel-jest',
            { configFile: './mobile/babel.config.js', caller: { name: 'metro', bundler: 'metro', platform: 'ios' } },
        ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`],
    testTimeout: 60000,
};

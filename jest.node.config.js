// Everything that runs on plain Node, as native ES modules. Only Nest's decorators need Babel.
export default {
    testEnvironment: 'node',
    roots: ['core', 'gateway', 'server', 'dev', 'test', 'designer/features/tag-import'],
    testMatch: ['**/*.test.js'],
    modulePathIgnorePatterns: ['<rootDir>/(gateway|server|dev/preview)/dist/'],
    transform: {
        '[\\\\/](gateway|server)[\\\\/]src[\\\\/].+\\.js$': [
            'babel-jest',
            { babelrc: false, plugins: [['@babel/plugin-proposal-decorators', { version: 'legacy' }]] },
        ],
    },
    testTimeout: 30000,
};

import path from 'node:path';

// node-opcua requires an ES module, which Node can do and Jest cannot. So Node's own loader takes it, in tests too.
const requireWithNode = process.getBuiltinModule('node:module').createRequire(path.resolve('package.json'));

// It warns of each thing that a test does on purpose, and of one more as it loads.
const { LogLevel, setLogLevel } = requireWithNode('node-opcua-debug');
setLogLevel(LogLevel.Critic);

export const opcua = requireWithNode('node-opcua');

import { once } from 'node:events';
import net from 'node:net';
import { checkPorts } from './ports.js';

test('a port in use is named with its purpose and a way out', async () => {
    const other = net.createServer();
    await once(other.listen(0, '127.0.0.1'), 'listening');
    const { port } = other.address();

    const checking = checkPorts({ preview: 0, designer: port }).finally(() => other.close());

    await expect(checking).rejects.toThrow(
        new RegExp(`^Port ${port}, for the designer, is in use.*--port-offset`, 's'),
    );
});

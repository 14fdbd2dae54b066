import { once } from 'node:events';
import { createServer } from 'node:net';
import { assertPortIsFree } from './assertPortIsFree';
import { parsePreviewPort } from './previewPorts';

test.each(['abc', '0', '80.5', '65535'])('rejects the preview port %s', (text) => {
  expect(() => parsePreviewPort(text)).toThrow(`port=${text}`);
});

test('reports a port that is in use', async () => {
  const server = createServer().listen(0, 'localhost');
  await once(server, 'listening');
  const { port } = server.address();

  const assertion = assertPortIsFree(port).finally(() => server.close());

  await expect(assertion).rejects.toThrow(`Port ${port} is in use`);
});

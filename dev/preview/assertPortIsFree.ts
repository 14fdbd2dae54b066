import { once } from 'node:events';
import { createServer } from 'node:net';

/** Without this check, Expo would prompt for another port, and it has no standard input. */
export async function assertPortIsFree(port: number): Promise<void> {
  const server = createServer();
  try {
    await once(server.listen(port, 'localhost'), 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new Error(`Port ${port} is in use. Choose another with: npm run dev -- --port N`, {
      cause: error,
    });
  }
  await once(server.close(), 'close');
}

// Jest's React Native sandbox cannot load the server, so it runs here and takes orders over IPC.
import { startMemoryServer } from './memoryServer';

let server;

async function obey(order, args) {
  if (order !== 'restart') return server[order](...args);
  await server?.stop();
  server = await startMemoryServer();
  return server.url;
}

process.on('message', ({ id, order, args }) =>
  obey(order, args).then(
    (result) => process.send({ id, result }),
    (error) => process.send({ id, error: error.stack }),
  ),
);
process.on('disconnect', () => process.exit());

import { startWorld } from '../../../server/test/support/world';

// The real server, as a child process that does what its parent asks and stops when the parent lets go.
const starting = startWorld();

process.once('disconnect', async () => (await starting).stop());
process.on('message', async ({ id, path, args }) => {
  try {
    const owner = path.slice(0, -1).reduce((parent, name) => parent[name], await starting);
    process.send({ id, result: await owner[path.at(-1)](...args) });
  } catch (error) {
    process.send({ id, error: error.stack });
  }
});
process.send({ url: (await starting).url });

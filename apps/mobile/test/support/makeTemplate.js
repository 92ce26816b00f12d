const { fork } = require('node:child_process');
const { once } = require('node:events');

/** One migrated database for the run, which each test file's server copies. */
module.exports = async () => {
  const keeper = fork(require.resolve('./templateProcess.mts'), { execArgv: ['--import', 'tsx'] });
  const [template] = await Promise.race([once(keeper, 'message'), once(keeper, 'exit')]);
  if (typeof template !== 'string') throw new Error('The test database could not be made.');
  process.env.ERRAND_TEST_TEMPLATE = template;
  keeper.unref();
  keeper.channel.unref();
};

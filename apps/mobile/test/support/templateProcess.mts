import makeTemplate from '../../../server/test/support/global-setup';

// Keeps the template database for as long as its parent runs.
process.once('disconnect', await makeTemplate());
process.send(process.env.ERRAND_TEST_TEMPLATE);

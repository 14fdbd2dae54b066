const process = require('node:process');

// Jest warns about a worker that takes 500 ms to exit, and V8 can take that long to dispose of a
// large heap. `process.exit` skips the disposal. A leaked handle prevents `beforeExit`, so Jest
// still warns about it.
if (process.env.JEST_WORKER_ID) process.once('beforeExit', () => process.exit());

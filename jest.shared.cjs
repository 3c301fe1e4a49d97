const { availableParallelism } = require('node:os');

// Each worker uses up to 12 of PostgreSQL's default 100 connections.
const MAX_WORKER_COUNT = 6;

module.exports = {
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  workerIdleMemoryLimit: '1500MB',
  // A worker with a large heap needs more than the default 500 ms to exit.
  workerGracefulExitTimeout: 5000,
  testTimeout: 120_000,
};

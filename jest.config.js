import sharedConfig from './jest.shared.cjs';

const nodeProject = {
  testEnvironment: 'node',
  extensionsToTreatAsEsm: ['.ts'],
  transform: {
    '\\.ts$': [
      '@swc/jest',
      { jsc: { target: 'esnext', experimental: { keepImportAttributes: true } } },
    ],
  },
};

const databaseSetup = {
  globalSetup: `${import.meta.dirname}/apps/server/test/global-setup.mjs`,
  globalTeardown: `${import.meta.dirname}/apps/server/test/global-teardown.mjs`,
};

export default {
  ...sharedConfig,
  projects: [
    { ...nodeProject, displayName: 'packages', roots: ['<rootDir>/packages'] },
    {
      ...nodeProject,
      ...databaseSetup,
      displayName: 'server',
      roots: ['<rootDir>/apps/server'],
      // The S3 suite needs a real S3 server at TEST_S3_URL.
      testPathIgnorePatterns: [
        '/node_modules/',
        ...(process.env.TEST_S3_URL ? [] : ['\\.s3\\.test\\.ts$']),
      ],
    },
  ],
};

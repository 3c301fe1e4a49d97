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

export default {
  testTimeout: 60_000,
  projects: [
    { ...nodeProject, displayName: 'packages', roots: ['<rootDir>/packages'] },
    { ...nodeProject, displayName: 'server', roots: ['<rootDir>/apps/server'] },
  ],
};

// Nothing in these depends on the platform, so one preset is enough.
const IOS_ONLY = [
  '<rootDir>/(device|engine|records|services|utils)/',
  'tests/store/(?!damage|export|intake|packet|textFiles)',
  'tests/phone/(plans|releasedData|secondTap|statement)',
];

function projectFor(platform) {
  const { transform, transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.js'],
    testPathIgnorePatterns: ['/node_modules/', ...(platform === 'ios' ? [] : IOS_ONLY)],
    setupFiles: ['./tests/phone/fakeNatives.js'],
    setupFilesAfterEnv: ['./tests/phone/closeEngine.js'],
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(image-dimensions|@cantoo|culori|fflate|postal-mime|'),
    ),
    moduleNameMapper: {
      '^sharp$': require.resolve('sharp'),
      '^chrono-node/en$': require.resolve('chrono-node/en'),
      '/engine\\.html$': '<rootDir>/tests/phone/natives/engineAsset.js',
    },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(projectFor),
  globalSetup: './tests/phone/sharedChromium.mjs',
  globalTeardown: './tests/phone/stopSharedChromium.mjs',
  testTimeout: 180_000,
};

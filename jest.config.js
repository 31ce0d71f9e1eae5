const transformedPackages = [
  '(jest-)?react-native',
  '@react-native(-community)?',
  'expo(nent)?',
  '@expo(nent)?',
  '@expo-google-fonts',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  '@gorhom',
  'phosphor-react-native',
  'supercluster',
  'kdbush',
];

const createProject = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src'],
  testMatch,
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
    '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
  },
  modulePathIgnorePatterns: ['<rootDir>/server/'],
  transform: { '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', platform } }] },
  transformIgnorePatterns: [`/node_modules/(?!(${transformedPackages.join('|')}))`],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
});

// Users' dates differ from UTC dates in the evening, so the tests run on Brazilian time.
process.env.TZ = 'America/Sao_Paulo';

module.exports = {
  testTimeout: 60_000,
  projects: [
    createProject('ios', ['**/*.test.ts?(x)']),
    createProject('android', ['**/device/**/*.test.ts?(x)']),
  ],
};

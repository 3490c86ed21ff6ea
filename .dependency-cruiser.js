// Each layer may import only the layers listed after it.
const LAYERS = [
  'device',
  'app',
  'screens',
  'widgets',
  'features',
  'services',
  'domain',
  'shared',
];

const NATIVE_ONLY_PACKAGES = [
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-community/datetimepicker',
  '@react-native-documents/picker',
  '@sbaiahmed1/react-native-biometrics',
  'react-native-encrypted-storage',
  'react-native-localize',
  'react-native-nitro-sqlite',
  'react-native-quick-base64',
  'react-native-quick-crypto',
];

module.exports = {
  forbidden: [
    { name: 'no-circular', from: {}, to: { circular: true } },
    ...LAYERS.slice(1).map((layer, index) => ({
      name: `${layer}-imports-downward`,
      from: { path: `^src/${layer}/` },
      to: { path: `^src/(${LAYERS.slice(0, index + 1).join('|')})/` },
    })),
    {
      name: 'no-development-code',
      from: { path: '^(src/|index)' },
      to: { path: '^(dev|test|e2e|bench)/' },
    },
    {
      name: 'native-packages-in-device-only',
      from: { path: '^src/', pathNot: '^src/device/' },
      to: {
        path: `node_modules/(${NATIVE_ONLY_PACKAGES.join('|')})/`,
        // These enum modules load without native code.
        pathNot: '@notifee/react-native/dist/types/',
        dependencyTypesNot: ['type-only'],
      },
    },
    {
      name: 'domain-without-react',
      from: { path: '^src/domain/' },
      to: { path: 'node_modules/react|^src/shared/(ui|theme)/' },
    },
  ].map(rule => ({ severity: 'error', ...rule })),
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
  },
};

import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, statSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'build/bundle';
const PLATFORMS = ['android', 'ios'];
const MAX_ANDROID_BYTECODE_BYTES = 5_400_000;
const HERMESC_BINARIES = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

const formatSize = byteCount => `${(byteCount / 1e6).toFixed(2)} MB`;

const runReactNative = (...args) =>
  execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', ...args],
    { encoding: 'utf8' },
  );

/** Autolinking covers direct dependencies only, so this also catches a transitive native package. */
const checkAutolinking = () => {
  const linkedPackages = JSON.parse(runReactNative('config')).dependencies;
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  const nativePackageNames = Object.entries(packages)
    .filter(
      ([directory, { dev }]) =>
        directory !== '' && !dev && existsSync(`${directory}/android`),
    )
    .map(([directory]) => directory.split('node_modules/').at(-1));

  for (const platform of PLATFORMS) {
    const unlinkedNames = nativePackageNames.filter(
      name => !linkedPackages[name]?.platforms[platform],
    );
    if (unlinkedNames.length > 0)
      throw new Error(
        `Not autolinked on ${platform}: ${unlinkedNames.join(', ')}`,
      );
  }
  console.log(
    `autolinking: ${nativePackageNames.length} native packages on both platforms`,
  );
};

// Both commands use the flags that the Gradle and Xcode release builds pass.
const buildBundle = platform => {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  runReactNative(
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    '--reset-cache',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${OUTPUT_DIRECTORY}/${platform}-assets`,
  );
  return bundlePath;
};

const compileBytecode = (hermescBinary, bundlePath) => {
  const bytecodePath = bundlePath.replace(/\.js$/, '.hbc');
  execFileSync(`node_modules/hermes-compiler/hermesc/${hermescBinary}`, [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return bytecodePath;
};

checkAutolinking();
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
const host = `${process.platform}-${process.arch}`;

for (const platform of PLATFORMS) {
  const bundlePath = buildBundle(platform);
  console.log(
    `${platform}: ${formatSize(statSync(bundlePath).size)} of JavaScript`,
  );
  if (!(host in HERMESC_BINARIES)) {
    console.warn(
      `${platform}: bytecode not checked; hermesc has no ${host} build`,
    );
    continue;
  }
  const { size } = statSync(
    compileBytecode(HERMESC_BINARIES[host], bundlePath),
  );
  console.log(`${platform}: ${formatSize(size)} of bytecode`);
  if (platform === 'android' && size > MAX_ANDROID_BYTECODE_BYTES)
    throw new Error(
      `Android bytecode exceeds ${formatSize(MAX_ANDROID_BYTECODE_BYTES)}`,
    );
}

const { existsSync, readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const FONT_LICENCE_PATH = 'assets/fonts/OFL.txt';

/** The accepted licences, each with a file that holds its standard text. */
const LICENCE_TEXT_PATHS = {
  MIT: 'node_modules/react/LICENSE',
  ISC: 'node_modules/d3-array/LICENSE',
  'Apache-2.0': 'node_modules/typescript/LICENSE.txt',
  'BSD-3-Clause': 'node_modules/ieee754/LICENSE',
  'OFL-1.1': FONT_LICENCE_PATH,
};

/** Build tools and unused integrations that libraries declare as production dependencies. */
const UNSHIPPED_PACKAGES = [
  /^@babel\/(?!runtime$)/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(@types\/|type-fest$|babel-plugin-)/,
  /^(commander|semver|tinyglobby|ws|yargs)$/,
  /^(hermes-compiler|metro-source-map|react-devtools-core)$/,
  /^(css-select|css-tree|typeorm)$/,
];

const COPYRIGHT_LINE = /^[ _]*(Copyright (?!Holder)[(©\dA-Z].*?)[_\s\\]*$/gm;

const readManifest = directory =>
  JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));

const resolvePackageDirectory = (name, fromDirectory) => {
  const directory = path.join(fromDirectory, 'node_modules', name);
  return existsSync(directory) || fromDirectory === '.'
    ? directory
    : resolvePackageDirectory(name, path.dirname(fromDirectory));
};

const listShippedDirectories = () => {
  const directories = new Set(['.']);
  // Iterating a Set also visits the entries added during the loop.
  for (const directory of directories) {
    for (const name of Object.keys(readManifest(directory).dependencies ?? {}))
      if (!UNSHIPPED_PACKAGES.some(pattern => pattern.test(name)))
        directories.add(resolvePackageDirectory(name, directory));
  }
  return [...directories].slice(1);
};

const readCopyright = licencePath => {
  const matches = readFileSync(licencePath, 'utf8')
    .replaceAll('&copy;', '©')
    .replaceAll('&ndash;', '-')
    .matchAll(COPYRIGHT_LINE);
  return [...new Set(Array.from(matches, match => match[1]))].join('\n');
};

const describePackage = directory => {
  const { name, license } = readManifest(directory);
  if (!(license in LICENCE_TEXT_PATHS))
    throw new Error(`${name} uses ${license}, which LICENCE_TEXT_PATHS lacks`);
  const fileName = readdirSync(directory).find(entry =>
    /^licen[cs]e/i.test(entry),
  );
  const copyright = fileName
    ? readCopyright(path.join(directory, fileName))
    : '';
  return { name, licenceId: license, copyright };
};

/** Removes the source file's own copyright line and hard wrapping. */
const readParagraphs = licencePath =>
  readFileSync(licencePath, 'utf8')
    .replace(COPYRIGHT_LINE, '')
    .replace(/^-+\r?$/gm, '')
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(paragraph => paragraph !== '');

/** Groups the font and the production dependencies, direct and transitive, by licence. */
const collectLicences = () => {
  const font = {
    name: 'Noto Sans JP',
    licenceId: 'OFL-1.1',
    copyright: readCopyright(FONT_LICENCE_PATH),
  };
  const components = [font, ...listShippedDirectories().map(describePackage)];
  components.sort((left, right) => left.name.localeCompare(right.name, 'en'));

  return Object.entries(LICENCE_TEXT_PATHS).map(([id, textPath]) => ({
    id,
    copyrightByPackage: Object.fromEntries(
      components
        .filter(({ licenceId }) => licenceId === id)
        .map(({ name, copyright }) => [name, copyright]),
    ),
    paragraphs: readParagraphs(textPath),
  }));
};

module.exports = { collectLicences };

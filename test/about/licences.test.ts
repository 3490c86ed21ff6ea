import { expect, test } from '@jest/globals';
import { dependencies } from '../../package.json';
import { collectLicences } from '../../scripts/collectLicences';
import licences from '../../src/features/about/licences.json';

test('licences.json equals the output of `npm run licences`', () => {
  expect(licences).toEqual(collectLicences());
});

test('the font and every production dependency are credited', () => {
  const names = licences.flatMap(licence =>
    Object.keys(licence.copyrightByPackage),
  );
  expect(names).toEqual(
    expect.arrayContaining(['Noto Sans JP', ...Object.keys(dependencies)]),
  );
});

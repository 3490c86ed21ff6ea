import { describe, expect, test } from '@jest/globals';
import canvasColorSet from '../../ios/Koyori/Images.xcassets/Canvas.colorset/Contents.json';
import { version } from '../../package.json';
import { LANGUAGES } from '../../src/shared/language';
import { DARK_COLORS, LIGHT_COLORS } from '../../src/shared/theme/colors';
import {
  listFontFiles,
  listMatches,
  listProbedSchemes,
  readSource,
} from './nativeFiles';

const infoPlist = readSource('ios/Koyori/Info.plist');
const privacyManifest = readSource('ios/Koyori/PrivacyInfo.xcprivacy');
const appDelegate = readSource('ios/Koyori/AppDelegate.swift');
const project = readSource('ios/Koyori.xcodeproj/project.pbxproj');

const listUsageKeys = source => listMatches(source, /(NS\w+UsageDescription)/g);

const readPlistArray = key => {
  const [items] = listMatches(
    infoPlist,
    new RegExp(`<key>${key}</key><array>(.*?)</array>`, 'g'),
  );
  return listMatches(items, /<string>(.*?)<\/string>/g);
};

describe('privacy', () => {
  test('the database lives in Application Support', () => {
    expect(infoPlist).toContain(
      '<key>RNNitroSQLite_DatabaseLocation</key><string>ApplicationSupport</string>',
    );
  });

  test('app files are not exposed to Files or Finder', () => {
    expect(infoPlist).not.toMatch(
      /UIFileSharingEnabled|UISupportsDocumentBrowser/,
    );
  });

  test('the only entitlement is for time-sensitive notifications', () => {
    const [path] = listMatches(project, /CODE_SIGN_ENTITLEMENTS = (.*?);/g);
    expect(
      listMatches(readSource(`ios/${path}`), /<key>(.*?)<\/key>/g),
    ).toEqual(['com.apple.developer.usernotifications.time-sensitive']);
  });

  test('the privacy manifest declares no collection and no tracking', () => {
    expect(privacyManifest).toContain(
      '<key>NSPrivacyCollectedDataTypes</key><array/>',
    );
    expect(privacyManifest).toContain('<key>NSPrivacyTracking</key><false/>');
  });

  test('a cover shows while the app is inactive', () => {
    expect(appDelegate).toMatch(
      /applicationWillResignActive.*privacyCover\.show.*applicationDidBecomeActive[^}]*privacyCover\.hide/,
    );
  });

  test('the only usage texts are for Face ID and the linked Photos framework', () => {
    expect(listUsageKeys(infoPlist)).toEqual([
      'NSFaceIDUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });
});

describe('release configuration', () => {
  test('MARKETING_VERSION matches package.json in both configurations', () => {
    expect(listMatches(project, /MARKETING_VERSION = (.*?);/g)).toEqual([
      version,
      version,
    ]);
  });

  test('the build number matches Android’s versionCode', () => {
    const [versionCode] = listMatches(
      readSource('android/app/build.gradle'),
      /versionCode (\d+)/g,
    );
    expect(listMatches(project, /CURRENT_PROJECT_VERSION = (\d+);/g)).toEqual([
      versionCode,
      versionCode,
    ]);
  });

  test.each(LANGUAGES)('every usage text is localised in %s', language => {
    const strings = readSource(
      `ios/Koyori/${language}.lproj/InfoPlist.strings`,
    );
    expect(listUsageKeys(strings)).toEqual(listUsageKeys(infoPlist));
  });

  test('every probed messenger scheme is in the query list', async () => {
    expect(readPlistArray('LSApplicationQueriesSchemes')).toEqual(
      await listProbedSchemes(),
    );
  });

  test('every font is registered', () => {
    expect(readPlistArray('UIAppFonts').sort()).toEqual(listFontFiles());
  });

  test.each([
    ...listFontFiles(),
    'InfoPlist.strings',
    'PrivacyInfo.xcprivacy',
    'PrivacyCover.swift',
  ])('%s is in a build phase', fileName => {
    expect(
      listMatches(project, /\/\* (\S+) in (?:Resources|Sources) \*\/,/g),
    ).toContain(fileName);
  });

  test('the launch background matches the light and dark canvas', () => {
    const colors = canvasColorSet.colors.map(({ color: { components } }) =>
      `#${components.red}${components.green}${components.blue}`.replaceAll(
        '0x',
        '',
      ),
    );
    expect(colors).toEqual([LIGHT_COLORS.canvas, DARK_COLORS.canvas]);
  });
});

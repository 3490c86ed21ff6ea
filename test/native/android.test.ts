import { existsSync } from 'node:fs';
import { describe, expect, test } from '@jest/globals';
import { version } from '../../package.json';
import { ANDROID_SMALL_ICON } from '../../src/services/reminders/notifeeMapping';
import { DARK_COLORS, LIGHT_COLORS } from '../../src/shared/theme/colors';
import { FONT_FAMILIES } from '../../src/shared/theme/metrics';
import {
  listFontFiles,
  listMatches,
  listProbedSchemes,
  readSource,
} from './nativeFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const manifest = readSource(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
const releaseManifest = readSource(
  'android/app/src/release/AndroidManifest.xml',
);
const activity = readSource(
  `${MAIN_DIRECTORY}/java/app/koyori/MainActivity.kt`,
);
const buildScript = readSource('android/app/build.gradle');

describe('privacy', () => {
  test('the app declares only reminder and unlock permissions', () => {
    expect(listMatches(manifest, /android\.permission\.(\w+)/g)).toEqual([
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'USE_BIOMETRIC',
    ]);
  });

  test.each([
    'INTERNET',
    'ACCESS_NETWORK_STATE',
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
  ])('the release removes the %s permission', permission => {
    expect(releaseManifest).toContain(
      `"android.permission.${permission}" tools:node="remove"`,
    );
  });

  test('backup is disabled', () => {
    expect(manifest).toContain('android:allowBackup="false"');
  });

  test.each(['cloud-backup', 'device-transfer'])(
    '%s excludes every storage domain',
    section => {
      const [rulesName] = listMatches(
        manifest,
        /dataExtractionRules="@xml\/(\w+)"/g,
      );
      const rules = readSource(`${MAIN_DIRECTORY}/res/xml/${rulesName}.xml`);
      const [sectionRules] = listMatches(
        rules,
        new RegExp(`<${section}>(.*)</${section}>`, 'g'),
      );
      expect(
        listMatches(sectionRules, /<exclude domain="(\w+)" path="\."/g),
      ).toEqual(
        expect.arrayContaining([
          'root',
          'file',
          'database',
          'sharedpref',
          'external',
        ]),
      );
    },
  );

  test('the activity hides its content from Recents on every version', () => {
    expect(activity).toMatch(/fun onCreate[^}]*hideContentFromRecents\(\)/);
    expect(activity).toMatch(
      /setRecentsScreenshotEnabled\(false\) } else {[^}]*FLAG_SECURE/,
    );
  });
});

describe('release configuration', () => {
  test('versionName matches package.json', () => {
    expect(buildScript).toContain(`versionName "${version}"`);
  });

  test('the release build never uses the debug key', () => {
    const releaseBuildType = buildScript.slice(
      buildScript.lastIndexOf('release {'),
    );
    expect(listMatches(releaseBuildType, /signingConfigs\.(\w+)/g)).toEqual([
      'release',
    ]);
  });

  test('every probed messenger scheme is in the query list', async () => {
    const [queries] = listMatches(manifest, /<queries>(.*)<\/queries>/g);
    expect(listMatches(queries, /android:scheme="(\w+)"/g)).toEqual(
      await listProbedSchemes(),
    );
  });

  test.each(['mdpi', 'hdpi', 'xhdpi', 'xxhdpi', 'xxxhdpi'])(
    'the notification icon exists for %s',
    density => {
      expect(
        existsSync(
          `${MAIN_DIRECTORY}/res/drawable-${density}/${ANDROID_SMALL_ICON}.png`,
        ),
      ).toBe(true);
    },
  );

  test.each(Object.values(FONT_FAMILIES))('the %s font is packaged', family => {
    expect(buildScript).toContain('main.assets.srcDir "../../assets"');
    expect(listFontFiles()).toContain(`${family}.ttf`);
  });

  test.each([
    ['values', LIGHT_COLORS.canvas],
    ['values-night', DARK_COLORS.canvas],
  ])('the launch background in %s is %s', (directory, color) => {
    expect(
      readSource(`${MAIN_DIRECTORY}/res/${directory}/colors.xml`),
    ).toContain(`<color name="canvas">${color}</color>`);
  });
});

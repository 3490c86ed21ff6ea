import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const SOURCE_PATH = 'assets/icon.svg';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Koyori/Images.xcassets';
const ANDROID_DENSITIES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};
const TRANSPARENT = '#FFFFFF00';
const LOGO_SIZE_DP = 96;
const CORNER_RADIUS_RATIO = 0.225;

const loadSource = hiddenLayerId =>
  sharp(SOURCE_PATH, {
    svg: { stylesheet: `#${hiddenLayerId} { display: none }` },
  });

const addPadding = (image, padding, extendWith = 'background') =>
  image.extend({
    top: padding,
    right: padding,
    bottom: padding,
    left: padding,
    extendWith,
    background: TRANSPARENT,
  });

const renderRoundedIcon = size => {
  const mask = `<svg width="${size}" height="${size}"><rect width="100%" height="100%" rx="${size * CORNER_RADIUS_RATIO}"/></svg>`;
  return sharp(SOURCE_PATH)
    .resize(size)
    .composite([{ input: Buffer.from(mask), blend: 'dest-in' }]);
};

const writePng = async (outputPath, image) => {
  await mkdir(path.dirname(outputPath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
};

const writeAndroidIcons = async (density, scale) => {
  const mipmapDirectory = `${ANDROID_RESOURCES}/mipmap-${density}`;
  const drawableDirectory = `${ANDROID_RESOURCES}/drawable-${density}`;

  // Android 7 has no adaptive icons.
  await writePng(
    `${mipmapDirectory}/ic_launcher.png`,
    renderRoundedIcon(48 * scale),
  );
  // An adaptive layer is 108 dp, of which launchers show the central 72 dp.
  await writePng(
    `${mipmapDirectory}/ic_launcher_background.png`,
    addPadding(loadSource('mark').resize(72 * scale), 18 * scale, 'copy'),
  );
  await writePng(
    `${mipmapDirectory}/ic_launcher_foreground.png`,
    addPadding(loadSource('background').resize(68 * scale), 20 * scale),
  );

  await writePng(
    `${drawableDirectory}/launch_logo.png`,
    renderRoundedIcon(LOGO_SIZE_DP * scale),
  );
  // The status bar uses only the alpha channel.
  const trimmedMark = loadSource('background')
    .trim()
    .resize(20 * scale, 20 * scale, {
      fit: 'contain',
      background: TRANSPARENT,
    });
  await writePng(
    `${drawableDirectory}/ic_notification.png`,
    addPadding(trimmedMark, 2 * scale),
  );
};

const writeIosIcons = async () => {
  // The App Store rejects an icon that has an alpha channel.
  await writePng(
    `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
    sharp(SOURCE_PATH).removeAlpha(),
  );
  for (const scale of [2, 3])
    await writePng(
      `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
      renderRoundedIcon(LOGO_SIZE_DP * scale),
    );
};

for (const [density, scale] of Object.entries(ANDROID_DENSITIES))
  await writeAndroidIcons(density, scale);
await writeIosIcons();
await writePng(
  'src/widgets/about/logo.png',
  renderRoundedIcon(LOGO_SIZE_DP * 3),
);

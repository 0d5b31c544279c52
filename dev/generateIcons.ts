import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { BRAND_MARK_PATHS } from '../theme/brandMark';
import { colors } from '../theme/tokens';

const IOS_ICON_PATH = 'ios/Impec/Images.xcassets/AppIcon.appiconset/AppIcon.png';
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const SPLASH_DIRECTORY = 'output/splash';

/** The check mark is cut out, so it also shows in the icons that Android draws in one colour. */
function drawHat(hatColor: string, bandColor: string): string {
  return `
    <mask id="check">
      <rect width="96" height="96" fill="white"/>
      <path d="${BRAND_MARK_PATHS.check}" fill="none" stroke="black" stroke-width="5.5"
        stroke-linecap="round" stroke-linejoin="round"/>
    </mask>
    <path d="${BRAND_MARK_PATHS.hat}" fill="${hatColor}" mask="url(#check)"/>
    <path d="${BRAND_MARK_PATHS.band}" fill="${bandColor}"/>`;
}

const COLOR_HAT = drawHat(colors.background, colors.accent);
const WHITE_HAT = drawHat('white', 'white');

function drawTile(cornerRadius: number): string {
  return `<rect width="96" height="96" rx="${cornerRadius}" fill="${colors.primary}"/>${COLOR_HAT}`;
}

/** A launcher shows the central 72 dp of a 108 dp adaptive layer, hence its margin. */
const ANDROID_ICONS = [
  { type: 'mipmap', name: 'ic_launcher', sizeDp: 48, margin: 4, shapes: drawTile(26) },
  { type: 'mipmap', name: 'ic_launcher_foreground', sizeDp: 108, margin: 27, shapes: COLOR_HAT },
  { type: 'mipmap', name: 'ic_launcher_monochrome', sizeDp: 108, margin: 27, shapes: WHITE_HAT },
  { type: 'drawable', name: 'ic_notification', sizeDp: 24, margin: -14, shapes: WHITE_HAT },
];

/** margin is in view box units; a negative value crops. */
function buildSvg(shapes: string, sizePx: number, margin = 0): Buffer {
  const viewBox = [-margin, -margin, 96 + 2 * margin, 96 + 2 * margin].join(' ');
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="${viewBox}">${shapes}</svg>`,
  );
}

async function writeImage(path: string, image: Sharp): Promise<void> {
  mkdirSync(dirname(path), { recursive: true });
  await image.toFile(path);
}

async function generateIcons(): Promise<void> {
  // The App Store refuses an icon that has an alpha channel.
  await writeImage(IOS_ICON_PATH, sharp(buildSvg(drawTile(0), 1024)).removeAlpha());
  for (const { type, name, sizeDp, margin, shapes } of ANDROID_ICONS) {
    for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
      await writeImage(
        `${ANDROID_RESOURCE_DIRECTORY}/${type}-${density}/${name}.png`,
        sharp(buildSvg(shapes, sizeDp * scale, margin)),
      );
    }
  }
}

function generateSplashScreen(): void {
  const logoPath = `${SPLASH_DIRECTORY}/logo.svg`;
  mkdirSync(SPLASH_DIRECTORY, { recursive: true });
  writeFileSync(logoPath, buildSvg(drawTile(26), 1024));
  execFileSync(
    'npx',
    [
      'react-native-bootsplash',
      'generate',
      logoPath,
      '--platforms=android,ios',
      `--background=${colors.background}`,
      '--logo-width=112',
      `--assets-output=${SPLASH_DIRECTORY}`,
    ],
    { stdio: 'inherit' },
  );
}

generateIcons().then(generateSplashScreen);

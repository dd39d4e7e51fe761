// Writes every Android and iOS icon from assets/icon.svg.
const { readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { XMLParser } = require('fast-xml-parser');
const sharp = require('sharp');

const PROJECT_ROOT = path.join(__dirname, '..');
const ANDROID_RESOURCES = path.join(PROJECT_ROOT, 'android/app/src/main/res');
const IOS_ASSETS = path.join(PROJECT_ROOT, 'ios/Jawla/Images.xcassets');
const ANDROID_DENSITY_SCALES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};
const IOS_SCALES = [2, 3];

// Square regions of the SVG's 108-unit grid.
const FULL_REGION = { offset: 0, size: 108 };
const VISIBLE_REGION = { offset: 18, size: 72 };
const PIN_REGION = { offset: 27, size: 54 };

function readIcon() {
  const { svg } = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
  }).parse(readFileSync(path.join(PROJECT_ROOT, 'assets/icon.svg'), 'utf8'));
  return {
    backgroundColor: svg.rect.fill,
    pinColor: svg.path.fill,
    pinPathData: svg.path.d,
  };
}

function renderIcon(icon, { sizePx, isRound }) {
  const { offset, size } = VISIBLE_REGION;
  const cornerRadius = isRound ? size / 2 : 0;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="${offset} ${offset} ${size} ${size}">
    <rect x="${offset}" y="${offset}" width="${size}" height="${size}" rx="${cornerRadius}" fill="${icon.backgroundColor}" />
    <path fill="${icon.pinColor}" fill-rule="evenodd" d="${icon.pinPathData}" />
  </svg>`;
  return sharp(Buffer.from(svg));
}

function writeVectorDrawable(icon, { name, sizeDp, region }) {
  writeFileSync(
    path.join(ANDROID_RESOURCES, `drawable/${name}.xml`),
    `<?xml version="1.0" encoding="utf-8"?>
<!-- Generated from assets/icon.svg by \`npm run icons\`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${sizeDp}dp"
    android:height="${sizeDp}dp"
    android:viewportWidth="${region.size}"
    android:viewportHeight="${region.size}">
    <group android:translateX="${-region.offset}" android:translateY="${-region.offset}">
        <path
            android:fillColor="${icon.pinColor}"
            android:fillType="evenOdd"
            android:pathData="${icon.pinPathData}" />
    </group>
</vector>
`,
  );
}

async function writeAndroidIcons(icon) {
  writeVectorDrawable(icon, {
    name: 'ic_launcher_foreground',
    sizeDp: 108,
    region: FULL_REGION,
  });
  writeVectorDrawable(icon, {
    name: 'ic_notification',
    sizeDp: 24,
    region: PIN_REGION,
  });
  // Android 7 has no adaptive icons.
  for (const [density, scale] of Object.entries(ANDROID_DENSITY_SCALES)) {
    await renderIcon(icon, { sizePx: 48 * scale, isRound: true }).toFile(
      path.join(ANDROID_RESOURCES, `mipmap-${density}/ic_launcher.png`),
    );
  }
}

async function writeIosIcons(icon) {
  // App Store Connect rejects an icon that has an alpha channel.
  await renderIcon(icon, { sizePx: 1024, isRound: false })
    .removeAlpha()
    .toFile(path.join(IOS_ASSETS, 'AppIcon.appiconset/AppIcon.png'));
  for (const scale of IOS_SCALES) {
    await renderIcon(icon, { sizePx: 120 * scale, isRound: true }).toFile(
      path.join(IOS_ASSETS, `LaunchIcon.imageset/LaunchIcon@${scale}x.png`),
    );
  }
}

async function main() {
  const icon = readIcon();
  await writeAndroidIcons(icon);
  await writeIosIcons(icon);
}

main();

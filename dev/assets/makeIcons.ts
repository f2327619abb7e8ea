// Draws the app's icons from stripes.svg: npx tsx dev/assets/makeIcons.ts
import { readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

const BRAND = '#0A3FB5';
const MARK = { width: 114, height: 104 };
const IOS = '../../packages/mobile/ios/Forefeel/Images.xcassets';
const ANDROID = '../../packages/mobile/android/app/src/main/res';
// Sides of the square around the mark. Android may cut its own to a circle of
// 61% of the side.
const TILE_SIDE = 176;
const ANDROID_SIDE = 264;

const file = (path: string) => fileURLToPath(new URL(path, import.meta.url));
const stripes = [
  ...readFileSync(file('stripes.svg'), 'utf8').matchAll(/ d="([^"]+)"/g),
]
  .map(([, path]) => path)
  .join('');

const margins = (side: number) => ({
  left: (side - MARK.width) / 2,
  top: (side - MARK.height) / 2,
});

function tile(cornerRadius: number): string {
  const { left, top } = margins(TILE_SIDE);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${TILE_SIDE} ${TILE_SIDE}">
  <rect width="100%" height="100%" rx="${cornerRadius}" fill="${BRAND}"/>
  <path transform="translate(${left} ${top})" fill="#FFF" d="${stripes}"/>
</svg>
`;
}

function androidForeground(): string {
  const { left, top } = margins(ANDROID_SIDE);
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="${ANDROID_SIDE}"
    android:viewportHeight="${ANDROID_SIDE}">
    <group android:translateX="${left}" android:translateY="${top}">
        <path android:fillColor="#FFFFFF" android:pathData="${stripes}" />
    </group>
</vector>
`;
}

const draw = (svg: string, sidePx: number) =>
  sharp(Buffer.from(svg)).resize(sidePx, sidePx);

const rounded = tile(0.225 * TILE_SIDE);
writeFileSync(file('../host/mark.svg'), rounded);
writeFileSync(file(`${ANDROID}/drawable/mark.xml`), androidForeground());
// The App Store refuses an icon that has an alpha channel.
await draw(tile(0), 1024)
  .removeAlpha()
  .toFile(file(`${IOS}/AppIcon.appiconset/icon.png`));
for (const scale of [2, 3]) {
  const path = `${IOS}/LaunchMark.imageset/mark@${scale}x.png`;
  await draw(rounded, 120 * scale).toFile(file(path));
}

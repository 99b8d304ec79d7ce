import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';

import {Resvg} from '@resvg/resvg-js';
import {PNG} from 'pngjs';

import {LOGO_BOX, LOGO_PATH} from '../src/theme/logoShape';
import {colors} from '../src/theme/tokens';

const ANDROID = path.join(__dirname, '../android/app/src/main/res');
const IOS = path.join(__dirname, '../ios/Hitoiki/Images.xcassets');
const DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const LAUNCH_LOGO_POINTS = 192;

function write(file: string, content: string | Buffer) {
  mkdirSync(path.dirname(file), {recursive: true});
  writeFileSync(file, content);
}

const logo = (color: string) =>
  `<path d="${LOGO_PATH}" fill="${color}" fill-rule="evenodd"/>`;

const tile = (radius: number) =>
  `<rect width="${LOGO_BOX}" height="${LOGO_BOX}" rx="${radius}" fill="${colors.brand}"/>${logo(colors.white)}`;

function bitmap(drawing: string, pixels: number): Buffer {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${LOGO_BOX} ${LOGO_BOX}">${drawing}</svg>`;
  return new Resvg(svg, {
    fitTo: {mode: 'width', value: pixels},
    font: {loadSystemFonts: false},
  })
    .render()
    .asPng();
}

/** Android shows only the middle two thirds of an adaptive or a launch icon. */
function androidVector(color: string): string {
  const margin = LOGO_BOX / 4;
  const side = LOGO_BOX + 2 * margin;
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="${side}" android:viewportHeight="${side}">
    <group android:translateX="${margin}" android:translateY="${margin}">
        <path android:fillColor="${color}" android:fillType="evenOdd"
            android:pathData="${LOGO_PATH}" />
    </group>
</vector>`;
}

const androidResources = {
  'drawable/ic_launcher_foreground': androidVector(colors.white),
  'drawable/launch_logo': androidVector(colors.brand),
  'values/colors': `<resources>
    <color name="brand">${colors.brand}</color>
</resources>`,
};
for (const [name, xml] of Object.entries(androidResources)) {
  write(
    `${ANDROID}/${name}.xml`,
    `<!-- Written by \`npm run draw:icons\`. -->\n${xml}\n`,
  );
}

// For Android 7, which has no adaptive icons.
for (const [density, scale] of Object.entries(DENSITIES)) {
  write(
    `${ANDROID}/mipmap-${density}/ic_launcher.png`,
    bitmap(tile(14), 48 * scale),
  );
}

// The App Store refuses an icon with an alpha channel, even an opaque one.
write(
  `${IOS}/AppIcon.appiconset/AppIcon.png`,
  PNG.sync.write(PNG.sync.read(bitmap(tile(0), 1024)), {colorType: 2}),
);

for (const scale of [2, 3]) {
  write(
    `${IOS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    bitmap(logo(colors.brand), LAUNCH_LOGO_POINTS * scale),
  );
}

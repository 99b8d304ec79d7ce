// What the native projects must agree on with the rest of the app.
import {existsSync, readFileSync} from 'node:fs';

import plist from 'plist';
import {PNG} from 'pngjs';

import {name} from '../app.json';
import {version} from '../package.json';
import {LOGO_PATH} from '../src/theme/logoShape';
import {fonts} from '../src/theme/tokens';

const read = file => readFileSync(file, 'utf8');
const ios = file => read(`ios/Hitoiki/${file}`);
const android = file => read(`android/app/src/main/${file}`);
const all = (text, pattern) => [...text.matchAll(pattern)].map(([, it]) => it);

const xcode = read('ios/Hitoiki.xcodeproj/project.pbxproj');
const gradle = read('android/app/build.gradle');
const info = plist.parse(ios('Info.plist'));
const manifest = android('AndroidManifest.xml');

test('both start the registered app, under one id and version', () => {
  expect(ios('AppDelegate.swift')).toContain(`withModuleName: "${name}"`);
  expect(android('java/app/hitoiki/MainActivity.kt')).toContain(`= "${name}"`);
  expect(gradle).toContain('applicationId "app.hitoiki"');
  expect(xcode).toMatch(/PRODUCT_BUNDLE_IDENTIFIER = "?app\.hitoiki"?;/);
  expect(gradle).toContain(`versionName "${version}"`);
  expect(all(xcode, /MARKETING_VERSION = (.+);/g)).toEqual([version, version]);
});

test('both ship the theme’s fonts, and their licence', () => {
  const files = Object.values(fonts).map(font => `${font}.otf`);

  expect(info.UIAppFonts).toEqual(files);
  for (const file of [...files, 'LICENSE.txt']) {
    expect(xcode).toContain(`/* ${file} in Resources */,`);
    expect(gradle).toContain(`"${file}"`);
  }
});

test('every file that the Xcode project names is there', () => {
  const files = all(xcode, /path = "?((?:Hitoiki|\.\.)\/[^";]+)/g);

  expect(files).toContain('Hitoiki/AppDelegate.swift');
  expect(files.filter(file => !existsSync(`ios/${file}`))).toEqual([]);
});

test('the map keys have the names of the example file', () => {
  const keys = text => all(text, /(GOOGLE_MAPS_\w+)/g);

  expect(keys(gradle + ios('AppDelegate.swift'))).toEqual(
    keys(read('.env.example')),
  );
});

test('Android asks only for network, vibration and location in use', () => {
  expect(all(manifest, /\.permission\.(\w+)" \/>/g)).toEqual([
    'INTERNET',
    'ACCESS_NETWORK_STATE',
    'VIBRATE',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
  ]);
});

test.each([
  'Info.plist',
  'en.lproj/InfoPlist.strings',
  'ja.lproj/InfoPlist.strings',
])('%s explains location in use, and asks for nothing else', file => {
  expect(all(ios(file), /NS(\w+)UsageDescription/g)).toEqual([
    'LocationWhenInUse',
  ]);
});

test('a release allows no cleartext', () => {
  expect(info).not.toHaveProperty('NSAppTransportSecurity');
  // React Native's Gradle plugin fills this in with false for a release.
  expect(manifest).toContain('usesCleartextTraffic="${usesCleartextTraffic}"');
});

test('the token does not move to another phone', () => {
  const [key] = all(read('src/native/tokenStore.ts'), /TOKEN_KEY = '(.+)'/g);

  expect(ios('AppDelegate.swift')).toContain(`kSecAttrAccount: "${key}"`);
  expect(manifest).toContain('allowBackup="false"');
  expect(manifest).toContain('"@xml/data_extraction_rules"');
});

test('the icons are current, and the App Store’s has no alpha channel', () => {
  const icon = 'ios/Hitoiki/Images.xcassets/AppIcon.appiconset/AppIcon.png';
  const {width, height, alpha} = PNG.sync.read(readFileSync(icon));

  expect([width, height, alpha]).toEqual([1024, 1024, false]);
  expect(android('res/drawable/ic_launcher_foreground.xml')).toContain(
    LOGO_PATH,
  );
});

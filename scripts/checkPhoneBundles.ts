// As much of a release build as can be done without Xcode or the Android SDK.
import {execFileSync} from 'node:child_process';
import {mkdtempSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {dependencies} from '../package.json';
import {fonts} from '../src/theme/tokens';

const ROOT = path.join(__dirname, '..');
const PLATFORMS = ['ios', 'android'] as const;
type Platform = (typeof PLATFORMS)[number];

const FORBIDDEN =
  /^(dev|server|e2e|bench|scripts)\/|node_modules\/(react-native-web|react-dom|leaflet)\//;

const HERMESC = path.join(
  ROOT,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

const reactNative = (...args: string[]) =>
  execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', ...args],
    {cwd: ROOT, encoding: 'utf8'},
  );

const isNativeLibrary = (name: string) =>
  name !== 'react-native' &&
  readdirSync(path.join(ROOT, 'node_modules', name)).some(file =>
    file.endsWith('.podspec'),
  );

function linkingProblems(): string[] {
  const linked = JSON.parse(reactNative('config')) as {
    dependencies: Record<string, {platforms: Record<Platform, object | null>}>;
  };
  const libraries = Object.keys(dependencies).filter(isNativeLibrary);
  console.log(`autolinking: ${libraries.length} native libraries`);
  return libraries.flatMap(name =>
    PLATFORMS.filter(it => !linked.dependencies[name]?.platforms[it]).map(
      platform => `${name} is not linked on ${platform}.`,
    ),
  );
}

function bundleProblems(platform: Platform, folder: string): string[] {
  const bundle = path.join(folder, `${platform}.js`);
  reactNative(
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // As Gradle and Xcode do for Hermes.
    '--minify=false',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
    `--assets-dest=${folder}`,
  );
  execFileSync(HERMESC, [
    '-emit-binary',
    '-O',
    '-w',
    `-out=${bundle}.hbc`,
    bundle,
  ]);

  const map = JSON.parse(readFileSync(`${bundle}.map`, 'utf8')) as {
    sources: string[];
  };
  const sources = map.sources.map(source => path.relative(ROOT, source));
  const megabytes = readFileSync(`${bundle}.hbc`).length / 1e6;
  console.log(
    `${platform}: ${sources.length} modules, ${megabytes.toFixed(1)} MB of bytecode`,
  );

  const problems = sources
    .filter(source => FORBIDDEN.test(source))
    .map(source => `holds ${source}`);
  // Or the paths are not in the form that FORBIDDEN expects.
  if (!sources.includes('App.tsx')) problems.push('does not list App.tsx');
  // Without NativeWind's output the app still bundles, but has no styles.
  const fontRule = new RegExp(`fontFamily"?: ?"${fonts.bold}"`);
  if (!fontRule.test(readFileSync(bundle, 'utf8'))) {
    problems.push('has no compiled styles');
  }
  return problems.map(problem => `The ${platform} bundle ${problem}.`);
}

const folder = mkdtempSync(path.join(tmpdir(), 'hitoiki-bundles-'));
try {
  const problems = [
    ...linkingProblems(),
    ...PLATFORMS.flatMap(platform => bundleProblems(platform, folder)),
  ];
  problems.forEach(problem => console.error(problem));
  process.exitCode = problems.length > 0 ? 1 : 0;
} finally {
  rmSync(folder, {recursive: true});
}

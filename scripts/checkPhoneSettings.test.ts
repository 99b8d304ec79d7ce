import {spawnSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

const EXAMPLE = readFileSync('.env.example', 'utf8');

/** Runs it as Gradle and Xcode do. Without `settings`, there is no file. */
function check(build, settings) {
  const folder = mkdtempSync(path.join(tmpdir(), 'hitoiki-settings-'));
  const ENVFILE = path.join(folder, '.env');
  if (settings) writeFileSync(ENVFILE, [EXAMPLE, ...settings].join('\n'));
  const result = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'scripts/checkPhoneSettings.ts', ...build.split(' ')],
    {env: {...process.env, ENVFILE}, encoding: 'utf8'},
  );
  rmSync(folder, {recursive: true});
  return result;
}

test('a debug build needs only the example and its own map key', () => {
  expect(check('android Debug', ['GOOGLE_MAPS_ANDROID_KEY=k']).status).toBe(0);
});

test('a build with no file says what to do', () => {
  expect(check('android Debug')).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/no API_URL. Copy .env.example/),
  });
});

test('a release names all that it lacks, https included', () => {
  expect(check('ios Release', []).stderr.match(/(?<=")\w+(?=")/g)).toEqual([
    'API_URL',
    'GOOGLE_MAPS_IOS_KEY',
    'APP_STORE_ID',
    'CONTACT_EMAIL',
  ]);
});

test('a server setting stops the build, and its value is not printed', () => {
  const {status, stderr} = check('ios Debug', [
    'GOOGLE_MAPS_IOS_KEY=k',
    'DATABASE_URL=postgres://me:secret@localhost/hitoiki',
  ]);

  expect(status).toBe(1);
  expect(stderr).toContain('"DATABASE_URL" is not a setting of the app');
  expect(stderr).not.toContain('secret');
});

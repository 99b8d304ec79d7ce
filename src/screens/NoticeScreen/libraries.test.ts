import {readFileSync} from 'node:fs';

import {LIBRARIES_BY_LICENCE} from './libraries';

const manifestIn = folder =>
  JSON.parse(readFileSync(`${folder}/package.json`, 'utf8'));

test('the licences page lists every library that the app depends on', () => {
  const installed = Object.keys({
    ...manifestIn('.').dependencies,
    ...manifestIn('domain').dependencies,
  })
    .filter(name => !name.startsWith('@hitoiki/'))
    .map(name => `${name} ${manifestIn(`node_modules/${name}`).license}`);
  const listed = Object.entries(LIBRARIES_BY_LICENCE).flatMap(
    ([licence, names]) => names.map(name => `${name} ${licence}`),
  );
  expect(listed.sort()).toEqual(installed.sort());
});

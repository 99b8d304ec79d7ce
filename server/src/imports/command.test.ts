import {randomUUID} from 'node:crypto';
import {mkdtemp, rm, truncate, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {
  createMigratedDatabase,
  emptyTables,
} from '../../../dev/database/databases';
import {offset} from '../../../dev/testing/places';
import {runAdmin} from '../../../dev/testing/productionBuild';
import {createDrizzleStores} from '../database/drizzleStores';
import {newSpotRecord} from '../spots/record';
import {MAX_FILE_BYTES} from './file';
import {BATCH_SIZE} from './rules';

let database;
let folder;

beforeAll(async () => {
  database = await createMigratedDatabase();
  folder = await mkdtemp(path.join(tmpdir(), 'hitoiki-import-'));
});
beforeEach(() => emptyTables(database.pool));
afterAll(async () => {
  await rm(folder, {recursive: true});
  await database.drop();
});

const query = async text => (await database.pool.query(text)).rows;
const names = async () =>
  (await query('select name from spots order by serial')).map(({name}) => name);

async function save(content, name = randomUUID()) {
  const file = path.join(folder, name);
  await writeFile(file, content);
  return file;
}

const runOn = (file, ...options) =>
  runAdmin(database.url, 'import', file, '--source', 'Sakura City', ...options);
const run = async (content, ...options) =>
  runOn(await save(content), ...options);

/** Each spot is a name, and its metres north of the default centre. */
const csv = (...spots) =>
  [
    'name,lat,lng',
    ...spots.map(([name, north]) => [name, ...Object.values(offset(north))]),
  ].join('\n');
const LONG_SIZE = BATCH_SIZE + 1;
const LONG = csv(
  ...Array.from({length: LONG_SIZE}, (_, at) => [`Spot ${at}`, at * 100]),
);

test('stores a spot as a posted one is stored, with its credit and no votes', async () => {
  const {stdout} = await run(
    '\ufeff名称,分類,設備,経度,緯度\n東口,喫煙所,屋外、ベンチ,139.5,35.5\n西口,喫煙所,,139.5,?\n南口,トイレ,,139.5,35.6',
    ...['--where', '分類=喫煙所', '--type', 'shop', '--column', 'address=名称'],
  );
  expect(stdout).toBe(
    'Skipped line 3: "?" is not a latitude in degrees.\n1 added, 0 already there, 1 left out, 1 skipped.\n',
  );

  const [{id}] = await query('select id from spots');
  const [spot] = await createDrizzleStores(database.pool).spots.find([id]);
  expect(spot).toMatchObject({
    name: '東口',
    address: '東口',
    type: 'shop',
    lat: 35.5,
    lng: 139.5,
    tags: ['outdoor', 'bench'],
    status: 'needsCheck',
  });
  expect(spot).toMatchObject({
    ...newSpotRecord(spot, {source: 'Sakura City'}, spot.createdAt),
    id,
  });
});

test('--dry-run counts, a repeated row once, and writes nothing', async () => {
  const {stdout} = await run(csv(['East', 0], ['East', 0]), '--dry-run');
  expect(stdout).toMatch(/nothing was written.*1 added, 1 already there/s);
  expect(await names()).toEqual([]);
});

describe('files', () => {
  test.each([
    ['shift_jis', Buffer.from('name,lat,lng\n\x89\x77,35,139', 'latin1')],
    ['utf-16le', Buffer.from('\ufeffname\tlat\tlng\n駅\t35\t139', 'utf16le')],
  ])('%s is read only when it is named', async (encoding, bytes) => {
    expect((await run(bytes)).stderr).toContain(`--encoding ${encoding}`);
    await run(bytes, '--encoding', encoding);
    expect(await names()).toEqual(['駅']);
  });

  test("keeps Windows-1252's own punctuation", async () => {
    const bytes = Buffer.from('name,lat,lng\nJo\x92s caf\xe9,35,139', 'latin1');
    await run(bytes, '--encoding', 'windows-1252');
    expect(await names()).toEqual(['Jo’s café']);
  });

  test.each([
    ['list.xlsx', '', 'CSV UTF-8'],
    ['renamed.csv', 'PK\x03\x04', 'CSV UTF-8'],
    ['list.kmz', 'PK\x03\x04', 'GeoJSON'],
  ])('says how to convert %s', async (name, content, advice) => {
    expect(await runOn(await save(content, name))).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining(advice),
    });
  });

  test('refuses a file that is missing or over the limit', async () => {
    const file = await save('');
    await truncate(file, MAX_FILE_BYTES + 1);
    expect((await runOn(file)).stderr).toContain('larger than 100 MB');
    expect((await runOn(`${file}.gone`)).stderr).toContain(
      `Cannot read ${file}.gone`,
    );
  });
});

test.each([
  ['--source', ' ', 'empty'],
  ['--where', 'name', '"="'],
  ['--where', 'ward=North', 'Headers found: name, lat, lng'],
  ['--column', 'title=name', 'The fields are name, type'],
  ['--type', 'cafe', 'public, shop'],
  ['--encoding', 'ansi', 'shift_jis'],
])('refuses %s "%s", and writes nothing', async (option, value, message) => {
  expect(await run(csv(['East', 0]), option, value)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining(message),
  });
  expect(await names()).toEqual([]);
});

describe('running again', () => {
  test('adds only new rows, undoes no edit and revives no hidden spot', async () => {
    await run(csv(['East', 0]));
    await query(
      `update spots set name = 'Edited', lat = 10, hidden_by = 'moderator'`,
    );
    const [edited] = await query('select * from spots');

    const {stdout} = await run(csv(['West', 500], ['East', 0]));
    expect(stdout).toContain('1 added, 1 already there');
    expect(await query('select * from spots order by serial')).toMatchObject([
      edited,
      {name: 'West'},
    ]);
  });

  test('knows an OpenStreetMap object that was renamed and moved', async () => {
    const osm = (name, lat) =>
      JSON.stringify({
        elements: [
          {
            type: 'node',
            id: 1,
            lat,
            lon: 139,
            tags: {amenity: 'smoking_area', name},
          },
        ],
      });
    await run(osm('East', 35));
    expect((await run(osm('Plaza', 36))).stdout).toContain(
      '0 added, 1 already there',
    );
    expect(await names()).toEqual(['East']);
  });
});

describe('twins', () => {
  test('are within 30 m, with a similar name or none, from another source', async () => {
    await run(
      csv(['駅前喫煙所', 0], ['駅前喫煙所2', 1], ['', 500], ['Plaza', 900]),
    );
    const {stdout} = await run(
      csv(
        ['駅前', -29],
        ['駅前', -31],
        ['Cafe', 5],
        ['Harbour', 510],
        ['', 910],
      ),
      ...['--source', 'Another list'],
    );
    expect(stdout).toContain('2 added, 3 already there');
    expect((await names()).slice(4)).toEqual(['駅前', 'Cafe']);
  });

  test.each([
    ['hidden', `hidden_by = 'moderator'`],
    ['posted by a user', 'source = null'],
  ])(
    'are not made of a spot that was %s, even once it is renamed',
    async (_, change) => {
      const another = () => run(csv(['East', 10]), '--source', 'Another list');
      await run(csv(['East', 0]));
      await query(`update spots set ${change}`);
      await another();
      await query(`update spots set name = 'Harbour'`);
      expect((await another()).stdout).toContain('0 added, 1 already there');
      expect(await names()).toEqual(['Harbour']);
    },
  );

  test('are not made by imports that run at once', async () => {
    // Holding writes back until all three wait makes sure that they overlap.
    const gate = await database.pool.connect();
    await gate.query('begin; lock table spots in share mode');
    const runs = ['A', 'A', 'B'].map(source =>
      run(csv(['East', 0]), '--source', source),
    );
    const waiting = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    while ((await query(waiting)).length < runs.length)
      await query('select pg_sleep(0.05)');
    await gate.query('commit');
    gate.release();

    const endings = await Promise.all(runs);
    expect(endings.map(({exitCode}) => exitCode)).toEqual([0, 0, 0]);
    expect(await names()).toEqual(['East']);
  });
});

describe('a long file', () => {
  test("shows progress, and leaves the planner's statistics fresh", async () => {
    const {stderr} = await run(LONG);
    expect(stderr).toContain(`Wrote ${BATCH_SIZE} of ${LONG_SIZE} rows`);
    expect(
      await query(`select reltuples from pg_class where relname = 'spots'`),
    ).toEqual([{reltuples: LONG_SIZE}]);
  });

  test('is written whole or not at all', async () => {
    await query(
      `alter table spots add constraint last_row check (name <> 'Spot ${BATCH_SIZE}')`,
    );
    const ending = await run(LONG);
    await query('alter table spots drop constraint last_row');
    expect(ending).toMatchObject({
      exitCode: 1,
      stdout: '',
      stderr: expect.stringContaining('last_row'),
    });
    expect(await names()).toEqual([]);
  });
});

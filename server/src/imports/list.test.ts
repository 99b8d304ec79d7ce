import fc from 'fast-check';

import {spotSchema} from '@hitoiki/domain';

import {readList} from './list';

/** A file of the given columns, each row at a position of its own. */
const csv = (header, ...rows) =>
  [
    `${header},lat,lng`,
    ...rows.map((row, at) => `${row},35.${at + 1},139.5`),
  ].join('\n');
const spotsIn = (text, options) =>
  readList(text, options).candidates.map(({fields}) => fields);
const namesIn = (text, options) => spotsIn(text, options).map(({name}) => name);

describe('columns', () => {
  test('tells the address from the route, and joins hours', () => {
    const text = csv(
      '#,自治体名称,名称(カナ),名称,設置位置,方書,利用開始時間,利用終了時間,特記事項',
      '1,桜市,ヒガシ,東口,桜町1,2階,7:00,19:00,日曜休み',
      '2,桜市,ニシ,西口,桜町2,-,終日,終日,',
    );
    expect(spotsIn(text)).toMatchObject([
      {
        name: '東口',
        address: '桜町1',
        entranceNote: '2階',
        hoursText: '7:00–19:00',
        conditionNote: '日曜休み',
      },
      {name: '西口', entranceNote: '', hoursText: '終日'},
    ]);
  });

  test('--column names any header, or none', () => {
    const column = {name: 'building', lat: 'Y', lng: 'X', address: ''};
    expect(
      spotsIn('Title\nX,Y,BUILDING,address\n139.5,35.5,Tower,x', {column}),
    ).toMatchObject([{name: 'Tower', lat: 35.5, lng: 139.5, address: ''}]);
    expect(namesIn(csv('id', '7'), {column: {name: ''}})).toEqual([
      '喫煙所 / Smoking area',
    ]);
  });

  const METRES = 'X,Y,名称\n-21000.5,-32000.5,駅前';
  test.each([
    [METRES, {}, /in degrees.*X, Y, 名称.*--column lat=/s],
    [METRES, {column: {lat: 'Y', lng: 'X'}}, /No row can be used.*line 2/s],
    [csv('BLDG', 'Tower'), {}, /BLDG, lat, lng.*--column name=/s],
    [
      csv('name', 'a'),
      {column: {address: 'road'}},
      /no column "road".*name, lat/s,
    ],
    [
      csv('名称(日),名称(英)', '駅,Station'),
      {},
      /differ at line 2.*--column name=/s,
    ],
    [csv('name'), {}, /no rows/],
    [' \n', {}, /empty/],
    ['<?xml version="1.0"?><kml/>', {}, /ogr2ogr/],
  ])('refuses %j with %j', (text, options, message) => {
    expect(() => readList(text, options)).toThrow(message);
  });
});

describe('categories', () => {
  const MIXED = csv(
    'name,分類,区,分類',
    'a,喫煙所,北,喫煙所',
    'b,喫煙所,南,喫煙所',
    'c,喫煙店,北,喫煙店',
    'd,古紙 回収,北,古紙 回収',
  );

  test('refuses a mixed list, showing each choice once', () => {
    expect(() => readList(MIXED)).toThrow(
      /of:\n +--where 分類=喫煙所 +\(2 rows\)\n.*喫煙店.*\n +--where '分類=古紙 回収' +\(1 row\)$/,
    );
  });

  test.each([
    '第２分類',
    'ｶﾃｺﾞﾘｰ',
    '施設種別',
    '分類名',
    'Category 1',
    'Type',
    'amenity',
  ])('knows %s as a category, where an empty cell is a value too', header => {
    expect(() => readList(csv(`name,${header}`, 'a,smoking', 'b,'))).toThrow(
      '--where',
    );
    expect(namesIn(csv(`name,${header}`, 'a,smoking', 'b,Smoking'))).toEqual([
      'a',
      'b',
    ]);
  });

  test('--where takes any value of one column, and needs every column', () => {
    const where = [
      ['分類', '喫煙所'],
      ['分類', '喫煙店'],
      ['区', '北'],
    ];
    expect(namesIn(MIXED, {where})).toEqual(['a', 'c']);
    expect(readList(MIXED, {where})).toMatchObject({leftOut: 2, notes: []});
  });

  test('warns when --where leaves the categories mixed', () => {
    expect(readList(MIXED, {where: [['区', '北']]}).notes).toEqual([
      expect.stringContaining('古紙 回収'),
    ]);
  });

  test('refuses a --where that chooses nothing among them', () => {
    const list = '名称,市,分類,緯度,経度\nA,X,喫煙所,35,139\nB,X,トイレ,35,139';
    expect(() => readList(list, {where: [['市', 'X']]})).toThrow(/分類=喫煙所/);
  });

  test('refuses a value that no row has', () => {
    expect(() => readList(MIXED, {where: [['分類', '喫煙']]})).toThrow(
      /No row has "喫煙".*分類=喫煙所/s,
    );
  });
});

describe('fields', () => {
  test('takes type, condition and tags only where they are stated', () => {
    const text = csv(
      'name,type,condition,tags',
      'a,shop,無料,屋内・加熱式',
      '屋内 無料,public,,',
      'c,public,maybe,indoor/outdoor/bench/wifi',
    );
    expect(spotsIn(text)).toMatchObject([
      {type: 'shop', condition: 'free', tags: ['indoor', 'heated']},
      {type: 'public', condition: 'unknown', tags: []},
      {type: 'public', condition: 'unknown', tags: ['bench']},
    ]);
    expect(readList(text).notes.join()).toMatch(
      /line 4.*maybe.*indoor.*outdoor.*wifi/,
    );
  });

  test('cuts long text, says so, and still tells the rows apart', () => {
    const long = '𠮷'.repeat(60);
    const {candidates, notes} = readList(
      `name,lat,lng\n${long}A,35,139\n${long}B,35,139`,
    );
    expect(candidates[0].fields.name).toBe(long);
    expect(candidates[0].key).not.toBe(candidates[1].key);
    expect(notes[0]).toBe('Note on line 2: name was cut to 60 characters.');
  });

  test('whatever its text, a row with a position becomes a valid spot', () => {
    const cell = fc
      .string({unit: 'binary', maxLength: 250, size: 'max'})
      .map(text => `"${text.replaceAll('"', '""')}"`);
    fc.assert(
      fc.property(
        fc.array(fc.tuple(cell, cell, cell), {minLength: 1, maxLength: 5}),
        rows => {
          const spots = spotsIn(csv('name,address,tags', ...rows));
          expect(spots).toHaveLength(rows.length);
          spots.forEach(spot =>
            expect(spotSchema.validate(spot)).toEqual({value: spot}),
          );
        },
      ),
    );
  });
});

import fc from 'fast-check';

import {readList} from './list';

const HEADER = '名称,住所,緯度,経度';
const EAST = '東口喫煙所,桜町1-2,35.5,139.25';
const PARK = '公園内,梅町3,35.75,139.5';
const CLEAN = `${HEADER}\n${EAST}\n${PARK}\n`;

const withHeader = header => CLEAN.replace(HEADER, header);

test('reads a clean file', () => {
  expect(readList(CLEAN)).toMatchObject({
    candidates: [
      {
        fields: {
          name: '東口喫煙所',
          address: '桜町1-2',
          lat: 35.5,
          lng: 139.25,
        },
      },
      {
        fields: {
          name: '公園内',
          type: 'public',
          condition: 'unknown',
          tags: [],
        },
      },
    ],
    leftOut: 0,
    skipped: 0,
    notes: [],
  });
});

test.each([
  ["Excel's separator line", `sep=;\n${CLEAN.replaceAll(',', ';')}`],
  ['decimal commas', CLEAN.replaceAll(',', ';').replaceAll('.', ',')],
  ['padded cells', CLEAN.replaceAll(',', ' ,\u3000')],
  ['invisible characters', CLEAN.replace('東口喫煙所', '\u200b東口喫煙所\0')],
  ['a title in brackets', `[別表] 喫煙所\n${CLEAN}`],
  ['a title wider than the header', `a,b,c,d,e,f\n${CLEAN}`],
  ['empty columns', CLEAN.replaceAll('\n', ',,\n')],
  ['the header again', `${HEADER}\n${EAST}\n${HEADER}\n${PARK}`],
  ['a row of sums', `${CLEAN}合計,,71.25,78.75`],
  ['full-width digits', CLEAN.replace('35.5', '３５．５')],
  [
    'notes in headers',
    withHeader('名称（必須）,住所 [addr],緯度(lat),X(経度)'),
  ],
  [
    'English in any case and width',
    withHeader('NAME,Address,ｌａｔ, Longitude'),
  ],
  ['a header on two lines', withHeader('"施設\n名称",所在地,緯度,経度')],
])('%s: the same as a clean file', (_, text) => {
  expect(readList(text)).toEqual(readList(CLEAN));
});

test('no mix of layouts changes the result', () => {
  const layouts = fc.record({
    order: fc.shuffledSubarray([0, 1, 2, 3], {minLength: 4}),
    delimiter: fc.constantFrom(',', '\t', ';', '|'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    quote: fc.constantFrom('', '"'),
    above: fc.subarray(['喫煙所一覧', '', '4月1日現在,,,']),
    between: fc.subarray(['', ',,,', '※屋外のみ']),
    below: fc
      .subarray([
        ['合計,2件,,'],
        ['以上'],
        ['', '環境課,,,'],
        ['Source: the city'],
      ])
      .map(trailers => trailers.flat()),
  });
  fc.assert(
    fc.property(
      layouts,
      ({order, delimiter, newline, quote, above, between, below}) => {
        const reorder = line => order.map(at => line.split(',')[at]).join();
        const text = [
          ...above,
          reorder(HEADER),
          reorder(EAST),
          ...between,
          reorder(PARK),
          ...below,
        ]
          .map(line =>
            line
              .split(',')
              .map(cell => quote + cell + quote)
              .join(delimiter),
          )
          .join(newline);
        expect(readList(text)).toEqual(readList(CLEAN));
      },
    ),
  );
});

test('keeps empty cells between tabs, and quotation marks inside a cell', () => {
  const {candidates} = readList(
    'name\taddress\tlat\tlng\nBar "Q"\t\t35.5\t139.5',
  );
  expect(candidates).toMatchObject([
    {fields: {name: 'Bar "Q"', address: '', lat: 35.5}},
  ]);
});

test('reports bad rows by the line that an editor shows', () => {
  const list = readList(
    [
      '一覧',
      '',
      HEADER,
      '"北口',
      '地下",,35.1,139.1',
      '南口,,?,139.1',
      '西口,桜町,1,35.1,139.1',
      '予定地,,,',
    ].join('\r\n'),
  );
  expect(list).toMatchObject({
    candidates: [{fields: {name: '北口 地下'}}],
    skipped: 3,
    notes: [
      'Skipped line 6: "?" is not a latitude in degrees.',
      expect.stringContaining('line 7: it has more cells than the header'),
      'Skipped line 8: it has no position.',
    ],
  });
});

test.each([
  ['to the end', `${HEADER}\n"${EAST}\n${PARK}`],
  ['until a later row', `${HEADER}\n"${EAST}\n"公園内",梅町3,35.75,139.5`],
])('refuses a quotation mark left open %s', (_, text) => {
  expect(() => readList(text)).toThrow(
    'Line 2: a quotation mark is not closed',
  );
});

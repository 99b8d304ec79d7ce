import {createMemoryStores} from '../../../dev/memory/memoryStores';
import {apiOn} from '../../../dev/testing/testApi';
import {listen} from '../http/listen';
import {nominatimGeocoder} from './nominatim';

let mock, answer, asked;
beforeAll(async () => {
  mock = await listen(
    (req, res) => {
      asked = req;
      if (answer)
        res.end(typeof answer === 'string' ? answer : JSON.stringify(answer));
    },
    0,
    '127.0.0.1',
  );
});
afterAll(() => mock.close(0));

const api = apiOn(createMemoryStores, () => ({
  geocoder: nominatimGeocoder(`http://127.0.0.1:${mock.port}/nominatim/`),
}));

async function lookUp(reply) {
  answer = reply;
  return (await api.signedIn()).get('/geocode/reverse?lat=35.6&lng=139.7');
}

test.each([
  [
    {
      road: '階段;2階',
      neighbourhood: '西新宿二丁目',
      quarter: '西新宿',
      city: '新宿区',
      postcode: '160-0023',
    },
    '新宿区西新宿二丁目',
  ],
  [
    {
      house_number: '2',
      block_number: '8',
      neighbourhood: '梅田一丁目',
      suburb: '北区',
      city: '大阪市',
      province: '大阪府',
    },
    '大阪府大阪市北区梅田一丁目8-2',
  ],
])('a Japanese address runs from large to small', async (parts, address) => {
  expect(
    (await lookUp({address: {...parts, country_code: 'jp'}})).body,
  ).toEqual({address});
  expect(asked.url).toBe('/nominatim/reverse?format=jsonv2&lat=35.6&lon=139.7');
  expect(asked.headers['user-agent']).toBe('Hitoiki');
});

test('an address elsewhere is as Nominatim writes it', async () => {
  const {body} = await lookUp({
    display_name: '1, Quay Road, Singapore',
    address: {country_code: 'sg'},
  });
  expect(body.address).toBe('1, Quay Road, Singapore');
});

test.each([
  ['no result', {error: 'Unable to geocode'}],
  ['a page that is not JSON', '<h1>Bad gateway</h1>'],
  ['silence', undefined],
])('%s is a 503', async (_, reply) => {
  expect(await lookUp(reply)).toMatchObject({
    status: 503,
    body: {error: {code: 'noAddress'}},
  });
});

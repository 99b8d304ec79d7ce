import {osmFields} from './osm';

const read = tags => osmFields(key => tags[key] ?? '');
const area = tags => read({amenity: 'smoking_area', ...tags});

test.each([
  [{amenity: 'smoking_area'}, 'public'],
  [{amenity: 'vending_machine; smoking_area'}, 'public'],
  [{amenity: 'cafe', smoking: 'yes'}, 'shop'],
  [{amenity: 'restaurant', smoking: 'separated'}, 'shop'],
  [{amenity: 'bar', smoking: 'isolated'}, 'shop'],
  [{amenity: 'pub', smoking: 'outside'}, 'shop'],
  [{amenity: 'fast_food', smoking: 'dedicated'}, 'shop'],
  [{amenity: 'food_court', smoking: 'yes'}, 'shop'],
  [{amenity: 'cafe'}, undefined],
  [{amenity: 'cafe', smoking: 'no;outside'}, undefined],
  [{amenity: 'bench', smoking: 'yes'}, undefined],
  [{shop: 'tobacco'}, undefined],
  [{amenity: 'smoking_area', access: 'private'}, undefined],
  [{amenity: 'bar', smoking: 'yes', access: 'no'}, undefined],
])('%j is of type %s', (tags, type) => {
  expect(read(tags)?.type).toBe(type);
});

test.each([
  [{}, {tags: [], condition: 'unknown', address: ''}],
  [{indoor: 'room', bench: 'yes'}, {tags: ['indoor', 'bench']}],
  [{indoor: 'no', shelter: 'yes'}, {tags: ['outdoor', 'roofed']}],
  [{indoor: 'yes', smoking: 'outside'}, {tags: ['outdoor']}],
  [
    {covered: 'no', fee: 'yes'},
    {tags: [], condition: 'unknown'},
  ],
  [{fee: 'no'}, {condition: 'free'}],
  [{fee: 'no', access: 'customers'}, {condition: 'purchaseRequired'}],
  [{amenity: 'cafe', smoking: 'yes', fee: 'no'}, {condition: 'unknown'}],
  [
    {'name:ja': '東口', opening_hours: '24/7'},
    {name: '東口', hoursText: '24/7'},
  ],
  [
    {
      'addr:city': '桜市',
      'addr:quarter': '梅町',
      'addr:block_number': '2',
      'addr:housenumber': '3',
    },
    {address: '桜市梅町2-3'},
  ],
  [
    {'addr:city': 'Leeds', 'addr:street': 'Mill Lane', 'addr:housenumber': '3'},
    {address: '3 Mill Lane, Leeds'},
  ],
])('%j states %j', (tags, fields) => {
  expect(area(tags)).toMatchObject(fields);
});

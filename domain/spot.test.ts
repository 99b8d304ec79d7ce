import fc from 'fast-check';

import {PLAIN_SPOT} from '../dev/sample/builders';
import {spotSchema} from './schemas';
import {changesBetween, TAGS, toggleTag} from './spot';

test('no run of taps on tags makes a set that the schema refuses', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...TAGS)), taps => {
      const tags = taps.reduce(toggleTag, []);
      expect(spotSchema.validate({...PLAIN_SPOT, tags}).error).toBeUndefined();
    }),
  );
});

test('changes hold only what differs, whatever the order of the tags', () => {
  const before = {...PLAIN_SPOT, tags: ['roofed', 'outdoor']};
  const after = {
    ...before,
    tags: ['outdoor', 'roofed'],
    hoursText: '9–17',
    note: 'x',
  };
  expect(changesBetween(before, after)).toEqual({hoursText: '9–17'});
});

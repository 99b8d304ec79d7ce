import {boundsAround, DAY_MS, DEFAULT_CENTRE} from '@hitoiki/domain';

import {areaPath, offset} from '../../../dev/testing/places';
import {onBothStores} from '../../../dev/testing/testApi';

const FORM = {
  name: 'Station East Area',
  type: 'public',
  ...DEFAULT_CENTRE,
  entranceNote: 'By the stairs',
};

onBothStores(api => {
  test('a new spot needs checking, and does not say who posted it', async () => {
    const person = await api.signedIn();
    const {status, body} = await person.post('/spots', {
      ...FORM,
      name: `\u3000${'𠮷'.repeat(60)} `,
    });
    expect(status).toBe(201);
    expect(body).toEqual({
      ...FORM,
      id: expect.any(String),
      name: '𠮷'.repeat(60),
      address: '',
      hoursText: '',
      condition: 'unknown',
      conditionNote: '',
      tags: [],
      status: 'needsCheck',
      recentVotes: 0,
      recentUsableVotes: 0,
      recentUsableRatio: 0,
      lastUsableAt: null,
      notUsableStreak: 0,
      source: null,
    });
    expect(
      JSON.stringify(await api.visitor.read(`/spots/${body.id}`)),
    ).not.toContain(person.id);
  });

  test.each([
    [{name: '  '}, 'name'],
    [{name: 'あ'.repeat(61)}, 'name'],
    [{name: 'a\0b'}, 'name'],
    [{name: '\ud800'}, 'name'],
    [{entranceNote: ' '}, 'address'],
    [{entranceNote: undefined, address: ''}, 'address'],
    [{tags: ['indoor', 'outdoor']}, 'tags'],
    [{lat: 91}, 'lat'],
    [{lng: '139'}, 'lng'],
    [{status: 'verified'}, 'status'],
    [{recentVotes: 9}, 'recentVotes'],
    [{visibility: 'hidden'}, 'visibility'],
  ])('%j is refused, naming %s', async (fault, field) => {
    const {status, body} = await (
      await api.signedIn()
    ).post('/spots', {...FORM, ...fault});
    expect([status, Object.keys(body.error.fields)]).toEqual([400, [field]]);
  });

  test('the creator edits directly for 24 hours from posting', async () => {
    const creator = await api.signedIn();
    const path = `/spots/${(await creator.post('/spots', FORM)).body.id}`;
    const namesAround = async place =>
      (await api.visitor.read(areaPath(boundsAround(place, 50)))).spots.map(
        it => it.name,
      );
    expect(await namesAround(FORM)).toEqual([FORM.name]);
    expect((await creator.read(path)).editableUntil).toBe(
      '2027-01-09T03:40:00.000Z',
    );

    api.clock.advance(DAY_MS - 1);
    expect((await creator.patch(path, {entranceNote: ''})).status).toBe(400);
    expect(
      (await creator.patch(path, {name: 'Moved', ...offset(9000)})).body,
    ).toMatchObject({name: 'Moved', entranceNote: FORM.entranceNote});
    expect(await namesAround(FORM)).toEqual([]);
    expect(await namesAround(offset(9000))).toEqual(['Moved']);

    api.clock.advance(1);
    expect((await creator.patch(path, {name: 'Late'})).status).toBe(403);
    expect((await creator.read(path)).editableUntil).toBeNull();
  });
});

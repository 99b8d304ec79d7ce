import {onBothStores, START} from '../../../dev/testing/testApi';
import {hideSpot} from '../moderation/decisions';

onBothStores(api => {
  test('favourites are each person’s own, newest first', async () => {
    const [person, other] = await api.crowd(2);
    const [a, b, c] = await api.addSpots([
      {name: 'a'},
      {name: 'b'},
      {name: 'c'},
    ]);
    for (const spot of [a, b, c, a]) {
      api.clock.advance(1);
      expect((await person.put(`/favourites/${spot.id}`)).status).toBe(204);
    }
    await person.delete(`/favourites/${b.id}`);
    await other.delete(`/favourites/${a.id}`);
    expect(
      (await person.read('/favourites')).spots.map(spot => spot.name),
    ).toEqual(['c', 'a']);
    expect((await other.read('/favourites')).spots).toEqual([]);
  });

  test('a hidden favourite gives away only its id, and can be removed', async () => {
    const person = await api.signedIn();
    const {id} = await api.addSpot();
    await person.put(`/favourites/${id}`);
    await hideSpot(api, id);
    expect(await person.read('/favourites')).toEqual({
      spots: [],
      unlistedIds: [id],
    });
    await person.delete(`/favourites/${id}`);
    expect(await person.read('/favourites')).toEqual({
      spots: [],
      unlistedIds: [],
    });
  });

  test('the limit is 1,000', async () => {
    const person = await api.signedIn();
    const [a, b, ...kept] = await api.addSpots(Array(1001).fill({}));
    await api.stores.transaction(async tx => {
      for (const {id} of kept)
        await tx.favourites.insert({
          userId: person.id,
          spotId: id,
          createdAt: START,
        });
    });
    const replies = await Promise.all(
      [a, b].map(({id}) => person.put(`/favourites/${id}`)),
    );
    expect(replies.map(reply => reply.status).sort()).toEqual([204, 409]);
  });
});

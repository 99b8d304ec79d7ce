import {boundsAround} from '@hitoiki/domain';

import {areaPath, offset} from '../../../dev/testing/places';
import {onBothStores} from '../../../dev/testing/testApi';
import {setSuspended} from '../accounts/rules';

onBothStores(api => {
  let spot, people, moderator;
  beforeEach(async () => {
    spot = await api.addSpot(
      {entranceNote: 'By the stairs'},
      {usable: [1, 2, 3]},
    );
    people = await api.crowd(5);
    moderator = await api.signedIn({isModerator: true});
  });

  const suggest = async (changes, {id} = spot) =>
    (await people[0].post(`/spots/${id}/suggestions`, {changes})).body;
  const report = async (who, reason, more) =>
    (await people[who].post(`/spots/${spot.id}/reports`, {reason, ...more}))
      .body;
  const act = (kind, {id}, verb) =>
    moderator.post(`/moderation/${kind}/${id}/${verb}`);
  const queue = async name =>
    (await moderator.read(`/moderation/${name}`)).items;
  const isShown = async () =>
    (await api.visitor.get(`/spots/${spot.id}`)).status === 200;
  const autoHide = async () => [
    await report(0, 'closed'),
    await report(1, 'closed'),
    await report(2, 'inappropriate'),
  ];

  describe('a suggestion', () => {
    test('changes the spot only when it is applied, and only once', async () => {
      const moved = offset(5000);
      const suggestion = await suggest({hoursText: '9–17', ...moved});
      expect(await queue('suggestions')).toMatchObject([
        {state: 'open', spot: {hoursText: ''}},
      ]);

      const replies = await Promise.all(
        [1, 2].map(() => act('suggestions', suggestion, 'apply')),
      );
      expect(
        replies.map(reply => reply.body.state ?? reply.status).sort(),
      ).toEqual([409, 'applied']);
      expect(
        (await api.visitor.read(areaPath(boundsAround(moved, 20)))).spots,
      ).toMatchObject([{hoursText: '9–17', status: 'verified'}]);
      expect(
        (await api.stores.suggestions.find(suggestion.id)).resolvedBy,
      ).toBe(moderator.id);
      expect(await queue('suggestions')).toEqual([]);
    });

    test('changes nothing when it is rejected', async () => {
      expect(
        (await act('suggestions', await suggest({name: 'Wrong'}), 'reject'))
          .body.state,
      ).toBe('rejected');
      expect((await api.visitor.read(`/spots/${spot.id}`)).name).toBe(
        spot.name,
      );
    });

    test('is checked against the spot as it is when applied', async () => {
      const noAddress = await suggest({address: ''});
      const noEntrance = await suggest({entranceNote: ''});
      expect((await act('suggestions', noAddress, 'apply')).status).toBe(200);
      expect((await act('suggestions', noEntrance, 'apply')).status).toBe(400);
      expect(await queue('suggestions')).toMatchObject([
        {id: noEntrance.id, spot: {address: ''}},
      ]);
    });

    test('may edit an imported spot that has no whereabouts, but only its form', async () => {
      const imported = await api.addSpot({address: '', source: 'A city'});
      expect(
        (
          await act(
            'suggestions',
            await suggest({name: 'Named'}, imported),
            'apply',
          )
        ).status,
      ).toBe(200);
      expect((await suggest({status: 'verified'})).error.fields).toHaveProperty(
        ['changes.status'],
      );
    });

    test('waits in a queue that pages, oldest first', async () => {
      const sent = [];
      for (let i = 0; i < 25; i++)
        sent.push((await suggest({name: `No. ${i}`})).id);
      const first = await moderator.read('/moderation/suggestions');
      await act('suggestions', first.items[0], 'reject');
      const second = await moderator.read(
        `/moderation/suggestions?cursor=${first.nextCursor}`,
      );
      expect([...first.items, ...second.items].map(item => item.id)).toEqual(
        sent,
      );
      expect(second.nextCursor).toBeNull();
    });
  });

  describe('auto-hide', () => {
    test('takes three different people who say closed or inappropriate', async () => {
      const first = await report(0, 'closed');
      expect((await report(0, 'closed')).id).toBe(first.id);
      await report(0, 'inappropriate');
      await report(1, 'inappropriate');
      await report(2, 'noSmoking');
      expect(await isShown()).toBe(true);
      await report(2, 'closed');
      expect(await isShown()).toBe(false);
    });

    test('does not count deleted or suspended people, or reports of a comment', async () => {
      const comment = await api.addComment(spot.id, moderator.id, 'Rude');
      await report(0, 'closed');
      await report(1, 'closed');
      await people[0].delete('/me');
      await setSuspended(api, people[1].id, true);
      await report(2, 'inappropriate', {commentId: comment.id});
      await report(3, 'closed');
      await report(4, 'closed');
      expect(await isShown()).toBe(true);
    });

    test('ends when a dismissal leaves fewer than three', async () => {
      const [first] = await autoHide();
      expect((await act('reports', first, 'reject')).body.state).toBe(
        'dismissed',
      );
      expect(await isShown()).toBe(true);
      expect((await act('reports', first, 'apply')).status).toBe(409);
    });

    test('lasts when the reports are applied, whatever else is dismissed', async () => {
      const unrelated = await report(3, 'duplicate');
      for (const open of await autoHide()) {
        expect((await act('reports', open, 'apply')).body.state).toBe(
          'resolved',
        );
      }
      await act('reports', unrelated, 'reject');
      expect(await queue('spots')).toMatchObject([
        {id: spot.id, hiddenBy: 'reports'},
      ]);
    });

    test('starts again from nothing after Restore', async () => {
      await autoHide();
      await act('spots', spot, 'restore');
      await report(3, 'closed');
      expect(await isShown()).toBe(true);
    });
  });

  test('a hidden spot is gone for all but moderators, takes no writes, and keeps its votes', async () => {
    const path = `/spots/${spot.id}`;
    const lists = [areaPath(boundsAround(spot, 50)), '/spots/search?q=plaza'];
    const counts = async () =>
      (await Promise.all(lists.map(moderator.read))).map(
        list => list.spots.length,
      );
    expect(await counts()).toEqual([1, 1]);
    await report(0, 'noSmoking');
    await act('spots', spot, 'hide');

    expect(await counts()).toEqual([0, 0]);
    expect(await queue('reports')).toEqual([]);
    expect((await moderator.read(path)).visibility).toBe('hidden');
    const refused = await Promise.all([
      people[0].get(path),
      people[0].get(`${path}/comments`),
      moderator.vote(spot, 'usable'),
      moderator.put(`/favourites/${spot.id}`),
      moderator.post(`${path}/comments`, {text: 'x'}),
      moderator.post(`${path}/reports`, {reason: 'other'}),
      moderator.post(`${path}/suggestions`, {changes: {name: 'x'}}),
    ]);
    expect(refused.map(reply => reply.status)).toEqual(Array(7).fill(404));

    await act('spots', spot, 'restore');
    expect(await api.visitor.read(path)).toMatchObject({
      visibility: 'active',
      recentVotes: 3,
    });
  });

  test('hiding a comment removes it and resolves its reports', async () => {
    const comment = await api.addComment(spot.id, people[1].id, 'Rude');
    const elsewhere = await api.addComment(
      (await api.addSpot()).id,
      people[1].id,
      'Other',
    );
    expect(
      (await report(0, 'other', {commentId: elsewhere.id})).error.code,
    ).toBe('notFound');
    await report(0, 'inappropriate', {commentId: comment.id});
    await report(0, 'inappropriate');
    expect(await queue('reports')).toMatchObject([
      {comment: {text: 'Rude'}},
      {comment: null},
    ]);

    await act('comments', comment, 'hide');
    expect((await api.visitor.read(`/spots/${spot.id}`)).comments).toEqual([]);
    expect(await queue('reports')).toMatchObject([{comment: null}]);
  });
});

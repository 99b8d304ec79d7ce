import {PLAIN_SPOT} from '../../../dev/sample/builders';
import {onBothStores} from '../../../dev/testing/testApi';
import {setSuspended} from './rules';

onBothStores(api => {
  test('a profile takes a name and the device’s facts, but no privilege', async () => {
    const person = await api.signedIn();
    const facts = {
      sessionsCount: 5,
      analyticsConsent: true,
      reviewPromptedAt: '2027-01-01T00:00:00.000Z',
    };
    expect((await person.patch('/me', facts)).body).toMatchObject({
      ...facts,
      hasChosenName: false,
    });
    expect(
      (await person.patch('/me', {displayName: ' さんぽ '})).body,
    ).toMatchObject({displayName: 'さんぽ', hasChosenName: true});
    expect((await person.patch('/me', {isModerator: true})).status).toBe(400);
    await person.patch(
      '/me',
      '{"sessionsCount": 6, "__proto__": {"isModerator": true}}',
    );
    expect((await person.read('/me')).isModerator).toBe(false);
  });

  test('deleting an account removes its votes, and leaves what it wrote unsigned', async () => {
    const person = await api.signedIn();
    const moderator = await api.signedIn({isModerator: true});
    const voted = await api.addSpot({}, {usable: [1, 2]});
    const posted = (await person.post('/spots', PLAIN_SPOT)).body;
    expect((await person.vote(voted, 'usable')).body.status).toBe('verified');
    await person.put(`/favourites/${voted.id}`);
    await person.post(`/spots/${posted.id}/comments`, {text: 'Stays'});
    await person.post(`/spots/${voted.id}/suggestions`, {
      changes: {name: 'New'},
    });
    await person.post(`/spots/${voted.id}/reports`, {reason: 'other'});

    expect((await person.delete('/me')).status).toBe(204);

    expect((await person.get('/me')).status).toBe(401);
    expect(await api.stores.users.find(person.id)).toBeUndefined();
    expect(await api.stores.favourites.of(person.id)).toEqual([]);
    expect(await api.visitor.read(`/spots/${voted.id}`)).toMatchObject({
      recentVotes: 2,
      status: 'needsCheck',
    });
    expect(
      (await api.visitor.read(`/spots/${posted.id}`)).comments,
    ).toMatchObject([{text: 'Stays', author: null}]);
    expect(
      (await moderator.read('/moderation/suggestions')).items,
    ).toMatchObject([{author: null}]);
    expect((await moderator.read('/moderation/reports')).items).toMatchObject([
      {author: null},
    ]);
  });

  test('a suspended account is signed out, kept out, and loses its votes', async () => {
    const spot = await api.addSpot();
    const person = await api.signedIn();
    const {email} = person;
    const signIn = async () => {
      await api.visitor.post('/auth/codes', {email});
      return (
        await api.visitor.post('/auth/sessions', {
          email,
          code: api.outbox.codes[0].code,
        })
      ).status;
    };
    await person.vote(spot, 'usable');

    await setSuspended(api, person.id, true);
    expect((await person.get('/me')).status).toBe(401);
    expect((await api.visitor.read(`/spots/${spot.id}`)).recentVotes).toBe(0);
    expect(await signIn()).toBe(403);

    await setSuspended(api, email, false);
    expect(await signIn()).toBe(201);
  });
});

import {DAY_MS, HOUR_MS, MINUTE_MS} from '@hitoiki/domain';

import {httpClient} from '../../../dev/testing/httpClient';
import {onBothStores} from '../../../dev/testing/testApi';

const EMAIL = 'someone@example.test';

onBothStores(api => {
  const ask = (email = EMAIL, network = 1) =>
    api.visitor.post(
      '/auth/codes',
      {email},
      {'X-Forwarded-For': `192.0.2.${network}`},
    );
  const enter = (code = api.outbox.codes[0].code, email = EMAIL) =>
    api.visitor.post('/auth/sessions', {email, code});

  test('a mailed code makes an account with a neutral name, and works once', async () => {
    expect((await ask()).status).toBe(204);
    expect(api.outbox.codes).toEqual([
      {to: EMAIL, code: expect.stringMatching(/^\d{8}$/)},
    ]);

    const replies = await Promise.all([enter(), enter()]);
    expect(replies.map(reply => reply.status).sort()).toEqual([201, 400]);
    const {token, user} = replies.find(reply => reply.status === 201).body;
    expect(user).toMatchObject({
      displayName: expect.stringMatching(/^Hitoiki \d+$/),
      hasChosenName: false,
      analyticsConsent: false,
    });
    expect(await httpClient(api.url, token).read('/me')).toEqual(user);
    expect(await api.stores.sessions.findHolder(token)).toBeUndefined();
  });

  test('a code typed at full width works', async () => {
    await ask('ｓｏｍｅｏｎｅ＠example.test');
    const wide = api.outbox.codes[0].code.replace(
      /\d/g,
      digit => '０１２３４５６７８９'[digit],
    );
    expect((await enter(wide)).status).toBe(201);
  });

  test.each([
    [10 * MINUTE_MS - 1, 201],
    [10 * MINUTE_MS, 400],
  ])('a code entered after %i ms gets %i', async (ms, status) => {
    await ask();
    api.clock.advance(ms);
    expect((await enter()).status).toBe(status);
  });

  test.each([
    [4, 201],
    [5, 400],
  ])('the right code after %i wrong ones gets %i', async (tries, status) => {
    await ask();
    const wrong = api.outbox.codes[0].code.replace(/\d/, digit => 9 - digit);
    const refusals = await Promise.all(
      Array.from({length: tries}, () => enter(wrong)),
    );
    expect(refusals[0].body.error.code).toBe('wrongCode');
    expect((await enter()).status).toBe(status);
  });

  test('one mailbox is one account, and its code goes to the stored address', async () => {
    await ask();
    const first = await enter();
    await ask('SomeOne+2@Example.test');
    expect(api.outbox.codes[0].to).toBe(EMAIL);
    expect(
      (await enter(undefined, 'SomeOne+2@Example.test')).body.user.id,
    ).toBe(first.body.user.id);
  });

  test.each([
    ['one mailbox from one network', 5, () => ask()],
    ['one mailbox', 30, i => ask(`someone+${i}@example.test`, i)],
    ['one network', 60, i => ask(`person${i}@example.test`)],
  ])('%s gets %i codes an hour', async (_, limit, askOnce) => {
    const replies = await Promise.all(
      Array.from({length: limit + 2}, (_unused, i) => askOnce(i)),
    );
    expect(replies.filter(reply => reply.status === 429)).toHaveLength(2);
    expect(api.outbox.codes).toHaveLength(limit);
    api.clock.advance(HOUR_MS);
    expect((await askOnce(0)).status).toBe(204);
  });

  test('a token lasts 180 days from its last use', async () => {
    const person = await api.signedIn();
    const statusAfter = async ms => {
      api.clock.advance(ms);
      return (await person.get('/me')).status;
    };
    expect(await statusAfter(179 * DAY_MS)).toBe(200);
    expect(await statusAfter(180 * DAY_MS - 1)).toBe(200);
    expect(await statusAfter(180 * DAY_MS)).toBe(401);
  });

  test('a token that was signed out reads as a visitor', async () => {
    const spot = await api.addSpot();
    const person = await api.signedIn();
    await person.vote(spot, 'usable');
    await person.delete('/auth/sessions/current');
    expect((await person.get('/me')).status).toBe(401);
    expect(await person.read(`/spots/${spot.id}`)).toMatchObject({
      recentVotes: 1,
      myVote: null,
    });
  });
});

import {onBothStores} from '../../../dev/testing/testApi';

onBothStores(api => {
  test('a comment stays text, shows its author, and can be deleted by them', async () => {
    const path = `/spots/${(await api.addSpot()).id}`;
    const person = await api.signedIn({displayName: 'Walker'});
    const text = `<b>'); drop table spots; --</b>`;
    const {body} = await person.post(`${path}/comments`, {text});
    expect(body).toEqual({
      id: expect.any(String),
      text,
      author: {id: person.id, displayName: 'Walker'},
      createdAt: '2027-01-08T03:40:00.000Z',
    });
    expect((await api.visitor.read(path)).comments).toEqual([body]);

    await person.delete(`/comments/${body.id}`);
    expect((await api.visitor.read(path)).comments).toEqual([]);
  });

  test('older comments come in pages, newest first, with none missed', async () => {
    const spot = await api.addSpot();
    const author = await api.addUser();
    const texts = Array.from({length: 40}, (_, i) => `No. ${i}`);
    for (const text of texts) await api.addComment(spot.id, author.id, text);

    const {comments, commentsCursor} = await api.visitor.read(
      `/spots/${spot.id}`,
    );
    await api.addComment(spot.id, author.id, 'Written meanwhile');
    const older = await api.visitor.read(
      `/spots/${spot.id}/comments?cursor=${commentsCursor}`,
    );
    expect([...comments, ...older.items].map(comment => comment.text)).toEqual(
      texts.toReversed(),
    );
    expect(older.nextCursor).toBeNull();
  });
});

import {type Page, type SpotComment, toIsoTime} from '@hitoiki/domain';

import type {Context} from '../context';
import {contribute, type Sender} from '../contributions/rules';
import {readPage} from '../paging';
import {found, Refusal} from '../refusal';
import {lockVisibleSpot} from '../spots/read';
import {newRemark} from '../spots/record';
import type {Signed} from '../spots/store';
import type {FeatureStores} from '../stores';
import type {CommentRecord} from './store';

export function publicComment(comment: Signed<CommentRecord>): SpotComment {
  const {id, text, author, createdAt} = comment;
  return {id, text, author, createdAt: toIsoTime(createdAt)};
}

export async function findComment(stores: FeatureStores, id: string) {
  return found((await stores.comments.find([id]))[0], 'comment');
}

export async function readComments(
  {stores}: Context,
  spotId: string,
  cursor?: number,
): Promise<Page<SpotComment>> {
  const page = await readPage(cursor, part => stores.comments.on(spotId, part));
  return {...page, items: page.items.map(publicComment)};
}

export function postComment(
  context: Context,
  sender: Sender,
  spotId: string,
  text: string,
): Promise<SpotComment> {
  return contribute(context, sender, {
    kind: 'comment',
    async make(tx, now) {
      await lockVisibleSpot(tx, spotId);
      const remark = newRemark(spotId, sender.userId, now);
      await tx.comments.insert({...remark, text, hidden: false});
      return publicComment(await findComment(tx, remark.id));
    },
  });
}

export async function deleteOwnComment(
  {stores}: Context,
  userId: string,
  commentId: string,
): Promise<void> {
  const comment = await findComment(stores, commentId);
  if (comment.userId !== userId) {
    throw new Refusal('forbidden', 'Only its author can delete a comment.');
  }
  await stores.comments.remove(commentId);
}

import type {PageRequest} from '../paging';
import type {Remark, Signed} from '../spots/store';

export interface CommentRecord extends Remark {
  text: string;
  hidden: boolean;
}

export interface CommentStore {
  insert(comment: CommentRecord): Promise<void>;
  find(ids: string[]): Promise<Signed<CommentRecord>[]>;
  /** Newest first, without hidden ones. */
  on(spotId: string, page: PageRequest): Promise<Signed<CommentRecord>[]>;
  hide(id: string): Promise<void>;
  /** Reports of the comment go with it. */
  remove(id: string): Promise<void>;
}

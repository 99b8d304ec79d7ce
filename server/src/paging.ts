import type {Page} from '@hitoiki/domain';

const PAGE_SIZE = 20;

/** Rows are numbered as they are stored. A cursor is the last number seen. */
export interface Numbered {
  serial: number;
}

export interface PageRequest {
  cursor?: number;
  limit: number;
}

export async function readPage<Row extends Numbered>(
  cursor: number | undefined,
  read: (request: PageRequest) => Promise<Row[]>,
): Promise<Page<Row>> {
  const rows = await read({cursor, limit: PAGE_SIZE + 1});
  const items = rows.slice(0, PAGE_SIZE);
  const hasMore = rows.length > PAGE_SIZE;
  return {items, nextCursor: hasMore ? String(items.at(-1)?.serial) : null};
}

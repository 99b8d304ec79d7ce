import type {Numbered, PageRequest} from '../../server/src/paging';

type Match<Row> = Partial<Row> | ((row: Row) => boolean);

/** An array of rows, oldest first. Reads return copies, as a database's do. */
export class Table<Row extends object> {
  private rows: (Row & Numbered)[] = [];
  private lastSerial = 0;

  private matching(match: Match<Row>) {
    return this.rows.filter(row =>
      typeof match === 'function'
        ? match(row)
        : Object.entries(match).every(
            ([field, value]) => row[field as keyof Row] === value,
          ),
    );
  }

  insert(...rows: Row[]): void {
    this.rows.push(...rows.map(row => ({...row, serial: ++this.lastSerial})));
  }

  where(match: Match<Row>): (Row & Numbered)[] {
    return this.matching(match).map(row => ({...row}));
  }

  page(match: Match<Row>, {cursor = 0, limit}: PageRequest) {
    return this.where(match)
      .filter(row => row.serial > cursor)
      .slice(0, limit);
  }

  update(match: Match<Row>, changes: Partial<Row>): void {
    for (const row of this.matching(match)) Object.assign(row, changes);
  }

  remove(match: Match<Row>): void {
    const removed = new Set(this.matching(match));
    this.rows = this.rows.filter(row => !removed.has(row));
  }
}

import {pgTable, primaryKey, text} from 'drizzle-orm/pg-core';

import {spotId} from '../spots/tables';

/** The rows that imports have met, whatever has become of their spots since. */
export const importedRows = pgTable(
  'imported_rows',
  {key: text().notNull(), source: text().notNull(), spotId: spotId()},
  row => [primaryKey({columns: [row.key, row.source]})],
);

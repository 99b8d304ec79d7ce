import {exitWithMessage} from '../server/src/exitWithMessage';
import {createMemoryStores} from './memory/memoryStores';
import {createTables} from './memory/tables';
import {serve} from './server/serve';

const tables = createTables();

serve(
  {
    stores: createMemoryStores(tables),
    async empty() {
      for (const table of Object.values(tables)) table.remove({});
    },
  },
  {isNew: true},
).catch(exitWithMessage);

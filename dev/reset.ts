import { requireOwnDatabase } from './database-check';
import { getDevStorage } from './dev-storage';
import { requireFreePorts } from './ports';
import { reportFailure } from './report-failure';
import { deleteStorage } from './stack/stand-ins';

try {
  await requireOwnDatabase();
  await requireFreePorts();
  await deleteStorage(getDevStorage());
  console.log('Deleted the development database and chain. `npm run dev` creates them again.');
} catch (error) {
  reportFailure(error);
}

import { DEV_STORAGE } from './dev-storage';
import { requireFreePorts } from './ports';
import { reportFailure } from './report-failure';
import { deleteStorage } from './stack/stand-ins';

try {
  await requireFreePorts();
  await deleteStorage(DEV_STORAGE);
  console.log('Deleted the development database and chain. `npm run dev` creates them again.');
} catch (error) {
  reportFailure(error);
}

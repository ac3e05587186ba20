import type { ReactNode } from 'react';

import { IconButton } from '@/components/icon-button';
import { showToast } from '@/components/toast';
import { useAsyncTask } from '@/hooks/use-async-task';
import type { Dashboard } from '@common/api/dashboard.api';

import { buildRangeCsv } from '../range-csv';
import { shareCsv } from '../share-csv';

async function exportRange(dashboard: Dashboard): Promise<void> {
  try {
    await shareCsv(buildRangeCsv(dashboard));
  } catch {
    showToast('We couldn’t export the file. Try again.');
  }
}

export function ExportButton({ dashboard }: { dashboard: Dashboard }): ReactNode {
  const { submit } = useAsyncTask(exportRange);
  return <IconButton icon="export" label="Export as CSV" onPress={() => void submit(dashboard)} />;
}

import { writeExportedFile } from '@/state/exported-file';
import { endSession } from '@/state/session-lifecycle';

// Clearing the stores schedules their throttled writes.
jest.useFakeTimers();

test('the end of a session deletes the exported file', () => {
  const file = writeExportedFile('onefold-30d.csv', 'What changed,Now,1500.00');
  expect(file.exists).toBe(true);
  endSession();
  expect(file.exists).toBe(false);
});

/** Runs `work` for each item in turn. One item's failure skips no other, and the first is thrown at the end. */
export async function runIndependently<Item>(
  items: readonly Item[],
  work: (item: Item) => Promise<void> | undefined,
): Promise<void> {
  const errors: unknown[] = [];
  for (const item of items) await work(item)?.catch((error: unknown) => errors.push(error));
  if (errors.length > 0) throw errors[0];
}

/** Calls `action` on each item in turn, past any failure, and then throws the first error. */
export async function attemptEach(items, action) {
  const errors = [];
  for (const item of items) {
    await action(item).catch((error) => errors.push(error));
  }
  if (errors.length > 0) {
    throw errors[0];
  }
}

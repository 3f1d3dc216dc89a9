const POLL_INTERVAL_MS = 500;

/** Calls `fetchValue` until `isDone` accepts its result or `timeoutMs` has passed. Returns the last result. */
export async function pollUntil<Value>(
  fetchValue: () => Promise<Value>,
  isDone: (value: Value) => boolean,
  timeoutMs: number,
): Promise<Value> {
  const deadline = Date.now() + timeoutMs;
  let value = await fetchValue();
  while (!isDone(value) && Date.now() < deadline) {
    await new Promise<void>(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
    value = await fetchValue();
  }
  return value;
}

/** Returns a function that runs `startCall`, or joins the pending call that has the same `key`. */
export function createCallDeduplicator<Key, Result = void>(): (
  key: Key,
  startCall: () => Promise<Result>,
) => Promise<Result> {
  const pendingCalls = new Map<Key, Promise<Result>>();

  return function startOrJoinCall(key, startCall) {
    const call = pendingCalls.get(key) ?? startCall().finally(() => pendingCalls.delete(key));
    pendingCalls.set(key, call);
    return call;
  };
}

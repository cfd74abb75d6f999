type ConnectionState = { isConnected: boolean | null };

let state: ConnectionState = { isConnected: true };
const listeners = new Set<(state: ConnectionState) => void>();

/** Changes what NetInfo reports. Every test starts connected. */
export function setConnected(isConnected: boolean | null) {
  state = { isConnected };
  listeners.forEach((listener) => listener(state));
}

/** NetInfo's own Jest mock never reports a change. */
export default {
  configure: () => undefined,
  fetch: async () => state,
  addEventListener(listener: (state: ConnectionState) => void) {
    listeners.add(listener);
    listener(state);
    return () => void listeners.delete(listener);
  },
};

import NetInfo from '@react-native-community/netinfo';

// By default NetInfo polls a Google address on iOS. `isConnected` needs no request.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** An unknown state counts as online, so that the caller tries its request. */
export async function isOnline(): Promise<boolean> {
  const { isConnected } = await NetInfo.fetch();
  return isConnected !== false;
}

/** Calls `listener` each time the connection returns after being lost. Returns the unsubscriber. */
export function subscribeToReconnect(listener: () => void): () => void {
  let wasOffline = false;
  return NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === null) return;
    if (isConnected && wasOffline) listener();
    wasOffline = !isConnected;
  });
}

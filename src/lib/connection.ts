import NetInfo from "@react-native-community/netinfo";

// Left alone, netinfo polls an outside host every minute on iOS.
NetInfo.configure({ reachabilityShouldRun: () => false });

export async function isOnline(): Promise<boolean> {
  return (await NetInfo.refresh()).isConnected !== false;
}

export function onReconnect(listener: () => void): () => void {
  let wasOffline = false;
  return NetInfo.addEventListener(({ isConnected }) => {
    if (wasOffline && isConnected) listener();
    wasOffline = isConnected === false;
  });
}

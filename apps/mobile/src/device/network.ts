import NetInfo from '@react-native-community/netinfo';

// Our own server says whether it can be reached, so the library's probe of an outside host stays off.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports the current state, then each change. Returns a function that stops listening. */
export function onNetworkChange(listener: (online: boolean) => void): () => void {
  return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
}

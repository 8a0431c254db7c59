import NetInfo from '@react-native-community/netinfo';

// Left alone, NetInfo would ask a Google address whether the internet can be reached.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Any network counts, because a server on the local one needs no internet. */
export function watchConnectivity(onChange: (online: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}

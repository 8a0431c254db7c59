import NetInfo from '@react-native-community/netinfo';
import { SERVER_URL } from '@/services/api/address';

// By default NetInfo asks a Google address, and a server on the LAN needs no internet.
NetInfo.configure({
  reachabilityUrl: `${SERVER_URL}/health`,
  reachabilityTest: (response) => Promise.resolve(response.ok),
  useNativeReachability: false,
});

export function watchConnectivity(onChange: (online: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    onChange(isConnected !== false && isInternetReachable !== false),
  );
}

import type { Href } from 'expo-router';
import { useScreenRouter } from './useScreenRouter';

/** Leaves the calling screen, unless it has been left already. */
export function useGoBack(fallback: Href = '/'): () => void {
  const router = useScreenRouter();
  return () => router.back(fallback);
}

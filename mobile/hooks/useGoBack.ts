import { useRouter } from 'expo-router';
import type { Href } from 'expo-router';

/** A screen opened by a link or a reload has nothing behind it, so it goes to `fallback`. */
export function useGoBack(fallback: Href = '/'): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace(fallback));
}

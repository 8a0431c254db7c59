import { useTextScale } from '@/services/display/text-size';

/** Text is too large for things to sit side by side. */
export function useLargeText(): boolean {
  return useTextScale() > 1.2;
}

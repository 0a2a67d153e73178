import { useIsCompact } from '@/components/use-is-compact';

/** Returns the size of the voice sheet's picture, which leaves room for its buttons. */
export function usePictureSize(): number {
  return useIsCompact() ? 96 : 152;
}

import { useSegments } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';

import { useIsOverlayOpen } from '@/state/overlays';

import { CelebrationDialog } from './CelebrationDialog';
import { useDismissCelebration } from '../../data/celebration.mutations';
import { useCelebration, type Celebration } from '../../data/celebration.queries';

/** Outlasts a screen transition and a closing sheet: iOS presents one modal at a time. */
const OPEN_DELAY_MS = 600;

/** Holds the pending celebration until the child is on a tab screen. */
export function CelebrationPresenter(): ReactElement | null {
  const segments: string[] = useSegments();
  const { data: celebration } = useCelebration();
  // Closing depends on the dismissed id and not on the write, so a failed write cannot trap the child.
  const { mutate: dismiss, variables: dismissedId } = useDismissCelebration();

  if (!celebration || celebration.lastId === dismissedId || !segments.includes('(tabs)')) {
    return null;
  }
  return <DeferredDialog celebration={celebration} onClose={() => dismiss(celebration.lastId)} />;
}

type Props = { celebration: Celebration; onClose: () => void };

/** Opens once no other sheet or dialog has been open for `OPEN_DELAY_MS`. */
function DeferredDialog(props: Props): ReactElement | null {
  const isOverlayOpen = useIsOverlayOpen();
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    if (isOverlayOpen) {
      return undefined;
    }
    const timer = setTimeout(() => setIsOpen(true), OPEN_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isOverlayOpen]);

  return isOpen ? <CelebrationDialog {...props} /> : null;
}

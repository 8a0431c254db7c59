import type { BottomSheetProps } from '@gorhom/bottom-sheet';
import { SECOND } from '@qr-tag/core/limits';
import { useEffect, useState } from 'react';
import type { ComponentProps } from 'react';
import { firstScreenSettled } from '@/services/start/first-screen.web';

type Library = typeof import('./sheet-library');

let loaded: Library | undefined;

/** With what it needs, the library is a quarter of the app, and no first screen has a sheet. */
async function load(): Promise<Library> {
  return (loaded ??= await import('./sheet-library'));
}

// If this fails, the first sheet that opens tries again.
firstScreenSettled.then(load).catch(() => null);

function useLibrary(): Library | undefined {
  const [library, setLibrary] = useState(loaded);
  useEffect(() => {
    if (library) return;
    const attempt = (): void => void load().then(setLibrary, () => null);
    const timer = setInterval(attempt, SECOND);
    attempt();
    return () => clearInterval(timer);
  }, [library]);
  return library;
}

export function BottomSheet(props: BottomSheetProps) {
  const library = useLibrary();
  return library && <library.BottomSheet {...props} />;
}

export function BottomSheetScrollView(props: ComponentProps<Library['BottomSheetScrollView']>) {
  const library = useLibrary();
  return library && <library.BottomSheetScrollView {...props} />;
}

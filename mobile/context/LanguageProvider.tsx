import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { startLanguage } from '@/services/language/choice';
import { rootViewProps } from '@/services/language/platform';
import { firstScreenDrawn } from '@/services/start/first-screen';

/** Draws its children once the owner's language is loaded, in that language's direction. */
export function LanguageProvider({ children }: { children: ReactNode }) {
  const [root, setRoot] = useState<ReturnType<typeof rootViewProps>>();
  useEffect(() => void startLanguage().then(() => setRoot(rootViewProps())), []);
  useEffect(() => root && firstScreenDrawn(), [root]);
  return root && <View {...root}>{children}</View>;
}

import { SECOND } from '@qr-tag/core/limits';
import { createElement, useEffect, useState } from 'react';
import type { ComponentType } from 'react';
import { firstScreenSettled } from '@/services/start/first-screen.web';

type StandIn<Parts> = <Name extends keyof Parts>(
  name: Name,
  meanwhile: ComponentType<never>,
) => Parts[Name];

/**
 * Fetches a file of components after the first screen, or as soon as one of them is drawn.
 * Unlike `React.lazy`, it keeps trying on a bad line, and has no pause once the file is there.
 */
export function fetchedLater<Parts>(fetchParts: () => Promise<Parts>): StandIn<Parts> {
  let fetched: Parts | undefined;
  const load = async (): Promise<Parts> => (fetched ??= await fetchParts());
  firstScreenSettled.then(load).catch(() => null);

  return (name, meanwhile) =>
    function Later(props: object) {
      // The compiler would take this factory's variables for constants of the module.
      'use no memo';
      const parts = useParts(fetched, load);
      return createElement((parts ? parts[name] : meanwhile) as ComponentType, props);
    } as Parts[typeof name];
}

function useParts<Parts>(fetched: Parts | undefined, load: () => Promise<Parts>) {
  const [parts, setParts] = useState(fetched);
  useEffect(() => {
    if (parts) return;
    const attempt = (): void => void load().then(setParts, () => null);
    const timer = setInterval(attempt, SECOND);
    attempt();
    return () => clearInterval(timer);
  }, [parts, load]);
  return parts;
}

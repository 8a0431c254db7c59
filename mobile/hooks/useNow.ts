import { MINUTE } from '@qr-tag/core/limits';
import { useEffect, useState } from 'react';

/** The time to the minute, for texts such as "4 min ago". */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), MINUTE);
    return () => clearInterval(timer);
  }, []);
  return now;
}

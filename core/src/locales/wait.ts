interface Wait {
  unit: 'seconds' | 'minutes' | 'hours';
  count: number;
}

/** A wait is rounded up, so that trying at the stated time works. */
export function roundedWait(seconds: number): Wait {
  if (seconds <= 90) return { unit: 'seconds', count: seconds };
  const minutes = Math.ceil(seconds / 60);
  if (minutes <= 90) return { unit: 'minutes', count: minutes };
  return { unit: 'hours', count: Math.ceil(minutes / 60) };
}

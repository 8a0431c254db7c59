import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { useCalendar } from '@/hooks/useCalendar';
import { calendar } from '@/utils/calendar';

const SENT = '2026-03-28T20:30:00Z';

function moveTo(timeZone: string) {
  jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValue({ timeZone });
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2026-03-28T23:58:30Z') }));
afterEach(() => jest.useRealTimers());

test('Today becomes Yesterday at midnight, and other minutes draw nothing again', () => {
  moveTo('UTC');
  const { result } = renderHook(useCalendar);
  const first = result.current;
  expect(first.dayName(SENT)).toBe('Today');
  act(() => jest.advanceTimersByTime(89_000));
  expect(result.current).toBe(first);
  act(() => jest.advanceTimersByTime(1000));
  expect(result.current.timeOrDay(SENT)).toBe('Yesterday');
});

test('times follow the zone when the app returns after a flight', () => {
  const listen = jest.spyOn(AppState, 'addEventListener');
  moveTo('Europe/Lisbon');
  const { result } = renderHook(useCalendar);
  expect(result.current.clockTime(SENT)).toMatch(/^8:30\sPM$/);
  moveTo('Asia/Tokyo');
  act(() => listen.mock.lastCall[1]('active'));
  expect(result.current.timeOrDay(SENT)).toMatch(/^5:30\sAM$/);
});

test('a day of 23 hours is still one day', () => {
  const { dayName } = calendar('en-GB', 'Europe/Lisbon', Date.parse('2026-03-29T23:10:00Z'));
  expect(dayName('2026-03-29T00:05:00Z')).toBe('Yesterday');
  expect(dayName('2026-03-28T23:55:00Z')).toBe('28 Mar');
});

test('dates are in the language given, with the year when it is another', () => {
  const { dayName, clockTime } = calendar('ja', 'Asia/Tokyo', Date.now());
  expect(dayName('2025-12-31T16:00:00Z')).toBe('1月1日');
  expect(dayName('2025-12-31T14:00:00Z')).toBe('2025/12/31');
  expect(clockTime('2025-12-31T14:00:00Z')).toBe('23:00');
});

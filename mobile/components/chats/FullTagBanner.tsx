import type { FullTag } from '@qr-tag/core/wire';
import { Banner } from '@/components/feedback/Banner';
import { useCalendar } from '@/hooks/useCalendar';
import { useNow } from '@/hooks/useNow';
import { t } from '@/locales';
import { useAppSelector } from '@/store/hooks';
import { selectTag } from '@/store/tags';

export function FullTagBanner({ tagId, until }: FullTag) {
  const name = useAppSelector((state) => selectTag(state, tagId)?.name);
  const { clockTime } = useCalendar();
  const now = useNow();
  if (!name || Date.parse(until) <= now) return null;
  return <Banner tone="warning" text={t('chats.tagFull', { name, time: clockTime(until) })} />;
}

import type { Tag } from '@qr-tag/core/model';
import { reachOf } from '@qr-tag/core/reach';
import { isAxiosError } from 'axios';
import { ActivityIndicator } from 'react-native';
import { Banner } from '@/components/feedback/Banner';
import { Section } from '@/components/layout/Section';
import { Row } from '@/components/rows/Row';
import { RowGroup } from '@/components/rows/RowGroup';
import { Sheet } from '@/components/sheets/Sheet';
import { usePalette } from '@/hooks/usePalette';
import { useTask } from '@/hooks/useTask';
import { t } from '@/locales';
import { failureOf } from '@/services/api/failure';
import { fetchLabel } from '@/services/labels/fetch-label';
import { LABEL_ACTIONS } from '@/services/labels/label-actions';
import { useAppStore } from '@/store/hooks';

const ICONS = { print: 'printer', share: 'share-variant', download: 'download' } as const;

const describe = (error: unknown): string =>
  isAxiosError(error) ? failureOf(error).message : t('labels.failed');

export function LabelSheet({ tag, onClose }: { tag: Tag; onClose: () => void }) {
  const store = useAppStore();
  const { muted } = usePalette();
  const task = useTask(describe);
  const reach = reachOf(tag.url);
  return (
    <Sheet title={t('labels.title')} onClose={onClose}>
      {reach !== 'public' && (
        <Banner tone="warning" text={t(`labels.reach.${reach}`, { host: new URL(tag.url).host })} />
      )}
      <Section note={t('labels.note')}>
        <RowGroup>
          {LABEL_ACTIONS.map(({ kind, format, run }) => {
            const label = t(`labels.${kind}`, { format: format.toUpperCase() });
            return (
              <Row
                key={label}
                icon={ICONS[kind]}
                label={label}
                detail={t(`labels.${format}`)}
                trailing={task.running === label && <ActivityIndicator aria-hidden color={muted} />}
                onPress={() => task.run(label, () => fetchLabel(tag, format, store).then(run))}
              />
            );
          })}
        </RowGroup>
      </Section>
      {task.error && <Banner tone="error" text={task.error} />}
    </Sheet>
  );
}

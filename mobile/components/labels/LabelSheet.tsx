import { MAX_TAGS_PER_SHEET } from '@qr-tag/core/labels';
import type { LabelSize } from '@qr-tag/core/labels';
import type { Language } from '@qr-tag/core/languages';
import type { Tag } from '@qr-tag/core/model';
import { reachOf } from '@qr-tag/core/reach';
import { isAxiosError } from 'axios';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Banner } from '@/components/feedback/Banner';
import { Section } from '@/components/layout/Section';
import { Row } from '@/components/rows/Row';
import { RowGroup } from '@/components/rows/RowGroup';
import { Sheet } from '@/components/sheets/Sheet';
import { usePalette } from '@/hooks/usePalette';
import { useTask } from '@/hooks/useTask';
import { currentLanguage, t } from '@/locales';
import { failureOf } from '@/services/api/failure';
import { fetchLabel } from '@/services/labels/fetch-label';
import { LABEL_ACTIONS } from '@/services/labels/label-actions';
import { preferences } from '@/services/storage/shelves';
import { useAppStore } from '@/store/hooks';
import { LabelLanguagePicker, LabelSizePicker } from './LabelPickers';

const ICONS = { print: 'printer', share: 'share-variant', download: 'download' } as const;
const LANGUAGE_KEY = 'label-language';

const describe = (error: unknown): string =>
  isAxiosError(error) ? failureOf(error).message : t('labels.failed');

interface LabelSheetProps {
  tags: Tag[];
  onClose: () => void;
  /** A note about which tags these are. */
  children?: ReactNode;
}

export function LabelSheet({ tags, onClose, children }: LabelSheetProps) {
  const store = useAppStore();
  const { muted } = usePalette();
  const task = useTask(describe);
  const [size, setSize] = useState<LabelSize>();
  const [language, setLanguage] = useState(
    () => preferences.read<Language>(LANGUAGE_KEY) ?? currentLanguage(),
  );
  const chooseLanguage = (chosen: Language): void => {
    preferences.write(LANGUAGE_KEY, chosen);
    setLanguage(chosen);
  };
  const count = tags.length;
  const isSeveral = count > 1;
  const title = isSeveral ? t('labels.several', { count }) : t('labels.title');
  if (count > MAX_TAGS_PER_SHEET) {
    return (
      <Sheet title={title} onClose={onClose}>
        <Banner tone="warning" text={t('labels.tooMany', { max: MAX_TAGS_PER_SHEET })} />
      </Sheet>
    );
  }
  const actions = LABEL_ACTIONS.filter(({ format }) => format === 'pdf' || !isSeveral);
  return (
    <Sheet title={title} error={task.error} onClose={onClose}>
      {tags[0] && <ReachWarning url={tags[0].url} />}
      {children}
      <RowGroup>
        {isSeveral && <LabelSizePicker value={size} onChange={setSize} />}
        <LabelLanguagePicker value={language} onChange={chooseLanguage} />
      </RowGroup>
      <Section note={t('labels.note')}>
        <RowGroup>
          {actions.map(({ kind, format, run }) => {
            const label = t(`labels.${kind}`, { format: format.toUpperCase() });
            return (
              <Row
                key={label}
                icon={ICONS[kind]}
                label={label}
                detail={t(isSeveral ? 'labels.sheet' : `labels.${format}`)}
                trailing={task.running === label && <ActivityIndicator aria-hidden color={muted} />}
                onPress={() =>
                  task.run(label, () =>
                    fetchLabel({ tags, format, language, size }, store).then(run),
                  )
                }
              />
            );
          })}
        </RowGroup>
      </Section>
    </Sheet>
  );
}

function ReachWarning({ url }: { url: string }) {
  const reach = reachOf(url);
  if (reach === 'public') return null;
  return <Banner tone="warning" text={t(`labels.reach.${reach}`, { host: new URL(url).host })} />;
}

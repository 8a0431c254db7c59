import type { Contact, Mode, Tag } from '@qr-tag/core/model';
import { finderPage, newlyShown } from '@qr-tag/core/visibility';
import type { Detail } from '@qr-tag/core/visibility';
import { Banner } from '@/components/feedback/Banner';
import { t } from '@/locales';
import { tagNames } from '@/utils/tag-summary';
import { wordList } from '@/utils/word-list';

interface SwitchEffectsProps {
  tags: Tag[];
  mode: Mode;
  contact: Contact;
}

interface Exposure {
  details: Detail[];
  tags: Tag[];
}

/** The tags whose page would show more than it does now, grouped by what they would add. */
function exposures({ tags, mode, contact }: SwitchEffectsProps): Exposure[] {
  const groups: Record<string, Exposure> = {};
  for (const tag of tags) {
    const details = newlyShown(finderPage(tag, contact), finderPage({ ...tag, mode }, contact));
    if (details.length > 0) (groups[details.join()] ??= { details, tags: [] }).tags.push(tag);
  }
  return Object.values(groups);
}

function describe({ details, tags }: Exposure): string {
  const words = details.map((detail) =>
    t(detail === 'lost' ? 'tags.several.lostNotice' : `editor.shown.${detail}`),
  );
  return t('tags.several.showsMore', { details: wordList(words), names: tagNames(tags, Infinity) });
}

export function SwitchEffects(props: SwitchEffectsProps) {
  const warnings = exposures(props).map(describe);
  const leavingLost = props.mode === 'lost' ? [] : props.tags.filter(({ mode }) => mode === 'lost');
  return (
    <>
      {warnings.length > 0 ? (
        <Banner tone="warning" icon="eye" text={warnings.join('\n')} />
      ) : (
        <Banner icon="shield-check" text={t('tags.several.showsNoMore')} />
      )}
      {leavingLost.length > 0 && (
        <Banner
          tone="warning"
          text={t('tags.several.leavesLost', { names: tagNames(leavingLost) })}
        />
      )}
    </>
  );
}

import type { Language } from '@qr-tag/core/languages';
import { say } from '@qr-tag/core/locales/all';
import type { LapseEffects, NamedTag } from '@qr-tag/core/plans';
import type { Letter } from '../mail/layout';

const MOST_NAMED = 20;

function namesOf(tags: NamedTag[], language: Language): string {
  const names = tags
    .slice(0, MOST_NAMED)
    .map(({ name }) => say(language, 'household.lapse.name', { name }));
  const count = tags.length - names.length;
  if (count > 0) names.push(say(language, 'household.lapse.more', { count }));
  return new Intl.ListFormat(language).format(names);
}

export function lapseLetter(effects: LapseEffects, language: Language): Letter {
  const about = (kind: 'private' | 'locked'): string[] => {
    const values = {
      names: namesOf(effects[kind], language),
      editable: effects.editable?.name ?? '',
    };
    return effects[kind].length > 0 ? [say(language, `household.lapse.${kind}`, values)] : [];
  };
  return {
    language,
    subject: say(language, 'household.lapse.subject'),
    paragraphs: [say(language, 'household.lapse.ended'), ...about('private'), ...about('locked')],
  };
}

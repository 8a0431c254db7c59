import type { MessageContent } from './model';
import type { ConversationTexts } from './locales/en/conversation';
import type { Whereabouts } from './whereabouts';

const joined = (separator: string, ...parts: (string | undefined)[]): string =>
  parts.filter(Boolean).join(separator);

/** "Somewhere else" answers the form's question, but tells a reader nothing. */
const kindOf = (texts: ConversationTexts, { placeKind }: Whereabouts): string | undefined =>
  placeKind === 'other' ? undefined : placeKind && texts.placeKinds[placeKind];

export function whereaboutsHeading(texts: ConversationTexts, whereabouts: Whereabouts): string {
  return joined(' · ', texts.states[whereabouts.state], kindOf(texts, whereabouts));
}

function whereaboutsText(texts: ConversationTexts, whereabouts: Whereabouts): string {
  const { state, place, reference, keptUntil } = whereabouts;
  return joined(
    '\n',
    joined(': ', texts.statements[state], joined(' · ', kindOf(texts, whereabouts), place)),
    reference && `${texts.reference}: ${reference}`,
    keptUntil && `${texts.keptUntil}: ${keptUntil}`,
  );
}

/** Any message as plain text, with its fixed parts in the language of `texts`. */
export function messageText(texts: ConversationTexts, content: Partial<MessageContent>): string {
  const { body = '', quickReply, whereabouts } = content;
  if (whereabouts) return whereaboutsText(texts, whereabouts);
  // A client older than its server may meet a quick reply that it has no words for.
  return (quickReply && texts.quickReplies[quickReply]) || body;
}

import type { MessageContent } from './model';
import type { Phrases } from './phrases/types';
import type { Whereabouts } from './whereabouts';

const joined = (separator: string, ...parts: (string | undefined)[]): string =>
  parts.filter(Boolean).join(separator);

/** "Somewhere else" answers the form's question, but tells a reader nothing. */
const kindOf = (phrases: Phrases, { placeKind }: Whereabouts): string | undefined =>
  placeKind === 'other' ? undefined : placeKind && phrases.placeKinds[placeKind];

export function whereaboutsHeading(phrases: Phrases, whereabouts: Whereabouts): string {
  return joined(' · ', phrases.states[whereabouts.state], kindOf(phrases, whereabouts));
}

function whereaboutsText(phrases: Phrases, whereabouts: Whereabouts): string {
  const { state, place, reference, keptUntil } = whereabouts;
  return joined(
    '\n',
    joined(': ', phrases.statements[state], joined(' · ', kindOf(phrases, whereabouts), place)),
    reference && `${phrases.reference}: ${reference}`,
    keptUntil && `${phrases.keptUntil}: ${keptUntil}`,
  );
}

/** Any message as plain text, with its fixed parts in the language of `phrases`. */
export function messageText(phrases: Phrases, content: Partial<MessageContent>): string {
  const { body = '', quickReply, whereabouts } = content;
  if (whereabouts) return whereaboutsText(phrases, whereabouts);
  // A client older than its server may meet a quick reply that it has no words for.
  return (quickReply && phrases.quickReplies[quickReply]) || body;
}

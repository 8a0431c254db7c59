import type { Message } from '@qr-tag/core/model';
import { memo } from 'react';
import { Bubble } from './Bubble';
import { captionUnder, dayAbove } from './lines';
import type { Line } from './lines';

interface StoredBubbleProps {
  message: Message;
  earlier?: Line;
  later?: Line;
  seenByFinder: number;
}

/** Works out its own day and time, so that a list that scrolls does not format them again. */
export const StoredBubble = memo(function StoredBubble(props: StoredBubbleProps) {
  const { message, earlier, later, seenByFinder } = props;
  return (
    <Bubble
      body={message.body}
      mine={message.sender === 'owner'}
      day={dayAbove(message, earlier)}
      caption={captionUnder(message, later, seenByFinder)}
    />
  );
});

import type { Message } from '@qr-tag/core/model';
import { memo } from 'react';
import { useCalendar } from '@/hooks/useCalendar';
import { Bubble } from './Bubble';
import { captionUnder, dayAbove } from './lines';
import type { Line } from './lines';

interface StoredBubbleProps {
  message: Message;
  earlier?: Line;
  later?: Line;
  seenByFinder: number;
  byEmail: boolean;
}

/** Works out its own day and time, so that a list that scrolls does not format them again. */
export const StoredBubble = memo(function StoredBubble(props: StoredBubbleProps) {
  const { message, earlier, later, seenByFinder, byEmail } = props;
  const calendar = useCalendar();
  return (
    <Bubble
      content={message}
      mine={message.sender === 'owner'}
      day={dayAbove(message, earlier, calendar)}
      caption={captionUnder(message, later, seenByFinder, byEmail, calendar)}
    />
  );
});

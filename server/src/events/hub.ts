import type { EventSink, LiveEvent, Topic } from './events';

export interface Listener {
  readonly loginId: string | null;
  /** False for a page that only watches its tag. */
  readonly takesPart: boolean;
  push(json: string): void;
  rereadPage(): void;
  /** Closes for good. */
  dismiss(): void;
  /** Closes so that the client comes back and reads what it missed. */
  sendAway(): void;
}

const MAX_LISTENERS = { owner: 50, chat: 20, page: 500, pages: 5000 };

/** Passes committed events to the sockets of this server. */
export class Hub implements EventSink {
  connected = true;
  private readonly topics = new Map<Topic, Listener[]>();

  join(topic: Topic, listener: Listener): void {
    const listeners = [...(this.topics.get(topic) ?? []), listener];
    this.topics.set(topic, listeners);
    const kind = topic.slice(0, topic.indexOf(':')) as keyof typeof MAX_LISTENERS;
    if (listeners.length <= MAX_LISTENERS[kind]) return;
    // The oldest is the likeliest to be dead. Anyone can watch, so watchers never displace a chat.
    (listeners.find(({ takesPart }) => !takesPart) ?? listeners[0])?.sendAway();
  }

  leave(topic: Topic, listener: Listener): void {
    const others = this.topics.get(topic)?.filter((other) => other !== listener) ?? [];
    if (others.length > 0) this.topics.set(topic, others);
    else this.topics.delete(topic);
  }

  deliver(event: LiveEvent): void {
    if ('dismiss' in event) {
      for (const listener of this.topics.get(event.dismiss) ?? []) {
        if (!event.loginId || event.loginId === listener.loginId) listener.dismiss();
      }
      return;
    }
    if ('reread' in event) {
      for (const listener of this.topics.get(event.reread) ?? []) listener.rereadPage();
      return;
    }
    const listeners = this.topics.get(event.to);
    if (!listeners) return;
    const json = JSON.stringify(event.frame);
    for (const listener of listeners) listener.push(json);
  }

  setConnected(connected: boolean): void {
    this.connected = connected;
    if (connected) return;
    for (const listener of [...this.topics.values()].flat()) listener.sendAway();
  }
}

import { CLOSE_REFUSED } from '@qr-tag/core/wire';
import { WebSocket } from 'ws';
import type { Participant } from '../chats/participants';
import { toRefusal } from '../http/failures';
import { waitLeft } from '../limits/waits';
import type { Services } from '../services';
import type { Topic } from '../events/events';
import { answerFrame } from './frames';
import { admit } from './hello';
import type { Listener } from '../events/hub';
import type { OpenPage } from './open-page';

const HELLO_TIMEOUT = 10_000;
export const HEARTBEAT = 30_000;
const MAX_WAITING_FRAMES = 64;
const MAX_FRAMES_PER_HEARTBEAT = 2000;
const MAX_UNREAD_BYTES = 256 * 1024;

const CLOSE_POLICY = 1008;
const CLOSE_TRY_AGAIN = 1013;

/** One socket. Its state lives on the socket itself, to keep idle ones small. */
export class Peer extends WebSocket implements Listener {
  loginId: string | null = null;
  network = '';
  private services!: Services;
  private participant: Participant | null = null;
  private page: OpenPage | null = null;
  private topics: Topic[] | null = null;
  private openedAt = 0;
  private expiresAt = Infinity;
  private alive = true;
  private recentFrames = 0;
  private waitingTasks = 0;
  private lastTask: Promise<void> | null = null;
  /** Events that came before `ready` was sent. */
  private heldBack: string[] | null = null;

  start(services: Services, network: string): void {
    this.services = services;
    this.network = network;
    this.openedAt = services.now();
    this.on('message', this.receive);
    this.on('pong', this.noteAlive);
    this.on('ping', this.countFrame);
    this.on('error', this.leaveTopics);
    this.on('close', this.leaveTopics);
  }

  get takesPart(): boolean {
    return this.participant !== null;
  }

  push(json: string): void {
    if (this.heldBack) this.heldBack.push(json);
    else if (this.bufferedAmount > MAX_UNREAD_BYTES) this.terminate();
    else this.send(json);
  }

  rereadPage(): void {
    const { page } = this;
    if (!page || page.awaitsReading) return;
    page.awaitsReading = true;
    this.inTurn(async () => {
      try {
        const changed = await page.readIfChanged(this.services.db);
        if (changed) this.push(JSON.stringify({ type: 'page:changed', page: changed }));
      } catch (error) {
        // A deleted tag has an event of its own. Otherwise the page must not stay as it was.
        if (toRefusal(error, this.services.log, 'Reading a page').status !== 404) this.sendAway();
      }
    });
  }

  dismiss(): void {
    this.end(CLOSE_REFUSED);
  }

  sendAway(): void {
    this.end(CLOSE_TRY_AGAIN);
  }

  closeIfExpired(now: number): void {
    const isSilent = !this.topics && waitLeft(this.openedAt, HELLO_TIMEOUT, now) === 0;
    // Not a refusal: a slow client may say hello next time, and an app may hold a newer token.
    if (isSilent || now >= this.expiresAt) this.end(CLOSE_POLICY);
  }

  beat(): void {
    if (!this.alive) return this.terminate();
    this.alive = false;
    this.recentFrames = 0;
    this.ping();
  }

  private noteAlive(): void {
    this.alive = true;
  }

  private countFrame(): void {
    if (++this.recentFrames > MAX_FRAMES_PER_HEARTBEAT) this.terminate();
  }

  private end(code: number): void {
    this.leaveTopics();
    this.close(code);
  }

  private leaveTopics(): void {
    for (const topic of this.topics ?? []) this.services.hub.leave(topic, this);
  }

  private receive(data: Buffer, isBinary: boolean): void {
    this.countFrame();
    if (this.readyState !== WebSocket.OPEN) return;
    const frame = isBinary ? null : readFrame(data);
    if (!frame || this.waitingTasks >= MAX_WAITING_FRAMES) return this.end(CLOSE_POLICY);
    this.inTurn(() => this.handle(frame));
  }

  /** One at a time, so messages are stored in order, and an older page never follows a newer. */
  private inTurn(task: () => Promise<void>): void {
    this.waitingTasks++;
    this.lastTask = (this.lastTask ?? Promise.resolve()).then(async () => {
      if (this.readyState === WebSocket.OPEN) await task();
      if (--this.waitingTasks === 0) this.lastTask = null;
    });
  }

  private async handle(frame: Record<string, unknown>): Promise<void> {
    if (!this.topics) return this.greet(frame);
    for (const answer of await answerFrame(this.services, this.participant, frame)) {
      this.push(JSON.stringify(answer));
    }
  }

  private async greet(hello: Record<string, unknown>): Promise<void> {
    const { hub, log } = this.services;
    try {
      const admission = await admit(this.services, hello, this.network);
      if (this.readyState !== WebSocket.OPEN) return;
      if (!hub.connected) return this.sendAway();
      this.participant = admission.participant;
      this.page = admission.page;
      this.topics = admission.topics;
      this.loginId = admission.loginId;
      this.expiresAt = admission.expiresAt;
      const heldBack: string[] = (this.heldBack = []);
      for (const topic of admission.topics) hub.join(topic, this);
      const page = await admission.confirm();
      this.heldBack = null;
      for (const json of [JSON.stringify({ type: 'ready', page }), ...heldBack]) this.push(json);
    } catch (error) {
      const { status } = toRefusal(error, log, 'A socket hello');
      if (status === 401 || status === 404) this.dismiss();
      else this.sendAway();
    }
  }
}

function readFrame(data: Buffer): Record<string, unknown> | null {
  try {
    const frame = JSON.parse(data.toString());
    return typeof frame?.type === 'string' ? frame : null;
  } catch {
    return null;
  }
}

import { hash } from 'node:crypto';
import type { Language } from '@qr-tag/core/languages';
import type { FinderPage } from '@qr-tag/core/model';
import type { Executor } from '../db/database';
import { pageAsRead } from '../tags/as-read';
import { findPage } from '../tags/pages';

/** A tag's page, as one finder's socket last saw it. */
export class OpenPage {
  /** A reading is already waiting its turn, and will see any change made until then. */
  awaitsReading = false;
  private readonly tagId: string;
  /** Without one, the page is sent as it is stored. */
  private readonly language: Language | null;
  private shown = '';

  constructor(tagId: string, language: Language | null) {
    this.language = language;
    this.tagId = tagId;
  }

  /** Undefined when it looks as before: even an empty event would betray a switch to Traveling. */
  async readIfChanged(db: Executor): Promise<FinderPage | undefined> {
    this.awaitsReading = false;
    const page = await findPage(db, this.tagId);
    const before = this.shown;
    this.shown = hash('sha256', JSON.stringify(page), 'base64');
    if (this.shown === before) return undefined;
    return this.language ? pageAsRead(page, this.language) : page;
  }
}

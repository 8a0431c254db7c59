import { hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { notFound } from '../errors';

export const WORKER_FILE = 'service-worker.js';
export const HEADERS_MARK = 'HASH_OF_THE_HEADERS';

/**
 * The service worker keeps the page with its headers, and some of those follow the settings.
 * With their hash in its script, a browser fetches the page again when they change.
 */
export async function workerScript(directory: string, headers: object): Promise<string> {
  const script = await readFile(path.join(directory, WORKER_FILE), 'utf8').catch(() => null);
  if (script === null) throw notFound('script');
  return script.replace(HEADERS_MARK, hash('sha256', JSON.stringify(headers)));
}

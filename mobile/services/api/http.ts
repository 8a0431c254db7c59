import { SECOND } from '@qr-tag/core/limits';
import { create } from 'axios';
import { SERVER_URL } from './address';

export const http = create({ baseURL: SERVER_URL, timeout: 15 * SECOND });

export function bearer(token: string | null): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

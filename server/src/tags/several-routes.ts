import { MAX_TAGS_PER_SWITCH, modeSwitchSchema } from '@qr-tag/core/mode-switch';
import type { FastifyInstance } from 'fastify';
import { parse } from '../http/input';
import type { Services } from '../services';
import { switchModes } from './several';

/** An entry takes about 60 bytes, and twice that when it is indented. */
const bodyLimit = MAX_TAGS_PER_SWITCH * 128;

export function severalTagsRoutes(app: FastifyInstance, services: Services): void {
  app.post('/tags/mode', { bodyLimit }, async ({ login, body }) => ({
    tags: await switchModes(services, login.ownerId, parse(modeSwitchSchema, body)),
  }));
}

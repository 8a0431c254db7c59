import type { FastifyInstance } from 'fastify';
import { idOf, parameter } from '../http/input';
import type { Services } from '../services';
import { findOwnedTag } from '../tags/reading';
import { listScans, SCAN_CURSOR } from './history';

export function scanRoutes(app: FastifyInstance, { db }: Services): void {
  app.get('/tags/:id/scans', async (request) => {
    const tag = await findOwnedTag(db, request.login.ownerId, idOf(request));
    return listScans(db, tag.id, parameter(request, 'cursor', SCAN_CURSOR));
  });
}

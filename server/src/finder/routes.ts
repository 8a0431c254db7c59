import cookie from '@fastify/cookie';
import { readShortCode } from '@qr-tag/core/short-code';
import type { FastifyInstance } from 'fastify';
import { isPersonLooking } from '../scans/robots';
import type { Services } from '../services';
import { countScan, openVisit, startOrResumeChat } from './visit';

interface ByCode {
  Params: { shortCode: string };
}

export async function finderRoutes(app: FastifyInstance, services: Services): Promise<void> {
  await app.register(cookie);

  app.get<ByCode>('/t/:shortCode', async (request, reply) => {
    const shortCode = readShortCode(request.params.shortCode);
    if (shortCode && shortCode !== request.params.shortCode)
      return reply.redirect(`/t/${shortCode}`);
    const visit = await openVisit(services, request, shortCode);
    if (isPersonLooking(request.raw)) await countScan(services, reply, visit);
    return visit.tag.page;
  });

  app.post<ByCode>('/t/:shortCode/chat', async (request, reply) => {
    const visit = await openVisit(services, request, readShortCode(request.params.shortCode));
    return startOrResumeChat(services, reply, visit);
  });
}

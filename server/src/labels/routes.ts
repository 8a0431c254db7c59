import { tagUrl } from '@qr-tag/core/short-code';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { idOf, isSet } from '../http/input';
import type { Services } from '../services';
import { findOwnedTag } from '../tags/reading';

export function labelRoutes(app: FastifyInstance, { db, labels, settings }: Services): void {
  async function labelOf(request: FastifyRequest): Promise<{ url: string; shortCode: string }> {
    const { shortCode } = await findOwnedTag(db, request.login.ownerId, idOf(request));
    return { shortCode, url: tagUrl(settings.publicUrl, shortCode) };
  }

  app.get('/tags/:id/qr.png', async (request, reply) => {
    const label = await labelOf(request);
    const png = await labels.png(label, { bare: isSet(request, 'bare') });
    return reply
      .type('image/png')
      .header('content-disposition', `inline; filename="tag-${label.shortCode}.png"`)
      .send(png);
  });

  app.get('/tags/:id/qr.pdf', async (request, reply) => {
    const label = await labelOf(request);
    const pdf = await labels.pdf(label);
    return reply
      .type('application/pdf')
      .header('content-disposition', `inline; filename="tag-${label.shortCode}.pdf"`)
      .send(pdf);
  });
}

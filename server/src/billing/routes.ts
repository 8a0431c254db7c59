import type { Plan } from '@qr-tag/core/model';
import { cancelSchema, purchaseSchema } from '@qr-tag/core/schemas';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { lapseEffects } from '../account/tag-locks';
import { findUser } from '../account/users';
import { parse } from '../http/input';
import type { Services } from '../services';
import { toPlan } from '../account/plan';
import { cancel, purchase } from './purchases';

export function billingRoutes(app: FastifyInstance, services: Services): void {
  const readPlan = async ({ login }: FastifyRequest): Promise<Plan> =>
    toPlan(await findUser(services.db, login.ownerId), services.now());

  app.get('/billing/plan', readPlan);
  // Purchases are kept with the account, so restoring them is reading it.
  app.post('/billing/restore', readPlan);

  app.get('/billing/lapse', ({ login }) => lapseEffects(services.db, login.ownerId));

  app.post('/billing/purchase', ({ login, body }) =>
    purchase(services, login.ownerId, parse(purchaseSchema, body).product),
  );

  app.post('/billing/cancel', ({ login, body }) =>
    cancel(services, login.ownerId, parse(cancelSchema, body).immediately ?? false),
  );
}

import {
  LABEL_SIZES,
  labelFileName,
  MAX_TAGS_PER_SHEET,
  sheetFileName,
  SIZE_FOR_ITEM,
} from '@qr-tag/core/labels';
import type { LabelSize } from '@qr-tag/core/labels';
import { LANGUAGE_CODES } from '@qr-tag/core/languages';
import { tagUrl } from '@qr-tag/core/short-code';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { findUser } from '../account/users';
import { badFields } from '../errors';
import { idOf, isSet, parameter } from '../http/input';
import type { Services } from '../services';
import { findOwnedTag } from '../tags/reading';
import type { OwnedTag } from '../tags/reading';
import { findOwnedTags } from '../tags/several';
import type { Label } from './renderer';

function chosen<Value extends string>(
  request: FastifyRequest,
  name: string,
  values: readonly Value[],
): Value | undefined {
  const given = parameter(request, name, /./);
  const value = values.find((known) => known === given);
  if (given && !value) throw badFields({ [name]: `Use one of: ${values.join(', ')}.` });
  return value;
}

function tagIdsOf(request: FastifyRequest): string[] {
  const ids = [...new Set(parameter(request, 'tags', /./)?.match(/[^\s,]+/g))];
  if (ids.length > 0 && ids.length <= MAX_TAGS_PER_SHEET) return ids;
  throw badFields({
    tags: `Give the ids of 1 to ${MAX_TAGS_PER_SHEET} tags, with commas between.`,
  });
}

/** The plain `filename` is for clients such as curl, which do not read the encoded one. */
function sendFile(reply: FastifyReply, type: string, name: string, bytes: Buffer): FastifyReply {
  const names = `filename="${name.replace(/[^\w.-]/g, '_')}"; filename*=UTF-8''${encodeURIComponent(name)}`;
  return reply.type(type).header('content-disposition', `inline; ${names}`).send(bytes);
}

export function labelRoutes(app: FastifyInstance, { db, labels, settings }: Services): void {
  const labelOf = (request: FastifyRequest, { shortCode }: OwnedTag): Label => ({
    shortCode,
    url: tagUrl(settings.publicUrl, shortCode),
    language: chosen(request, 'language', LANGUAGE_CODES),
  });

  async function sheetOf(
    request: FastifyRequest,
    wanted: [OwnedTag, LabelSize][],
  ): Promise<Buffer> {
    return labels.pdf({
      labels: wanted.map(([tag, size]) => ({ ...labelOf(request, tag), name: tag.name, size })),
      ownerLanguage: (await findUser(db, request.login.ownerId)).language,
    });
  }

  app.get('/tags/:id/qr.png', async (request, reply) => {
    const tag = await findOwnedTag(db, request.login.ownerId, idOf(request));
    const png = await labels.png(labelOf(request, tag), { bare: isSet(request, 'bare') });
    return sendFile(reply, 'image/png', labelFileName(tag, 'png'), png);
  });

  app.get('/tags/:id/qr.pdf', async (request, reply) => {
    const tag = await findOwnedTag(db, request.login.ownerId, idOf(request));
    const pdf = await sheetOf(
      request,
      LABEL_SIZES.map((size) => [tag, size]),
    );
    return sendFile(reply, 'application/pdf', labelFileName(tag, 'pdf'), pdf);
  });

  app.get('/labels.pdf', async (request, reply) => {
    const size = chosen(request, 'size', LABEL_SIZES);
    const tags = await findOwnedTags(db, request.login.ownerId, tagIdsOf(request));
    const pdf = await sheetOf(
      request,
      tags.map((tag) => [tag, size ?? SIZE_FOR_ITEM[tag.itemType]]),
    );
    return sendFile(reply, 'application/pdf', sheetFileName(tags.length), pdf);
  });
}

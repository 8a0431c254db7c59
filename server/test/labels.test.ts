import { randomUUID } from 'node:crypto';
import { MAX_TAGS_PER_SHEET } from '@qr-tag/core/labels';
import { expect, test } from 'vitest';
import { labelsOn, printedPages } from './support/printing';
import { decodeQr } from '../../e2e/support/qr';
import { createHousehold } from './support/household';
import { useTestServer } from './support/test-server';

const server = useTestServer();
const sheetPath = (tags) => `/labels.pdf?tags=${tags.map(({ id }) => id)}`;

test('a sheet takes one size for all and a second language, and prints a tag once', async () => {
  const owner = await server.signIn();
  const tags = await createHousehold(owner);
  const { bytes } = await owner.get(`${sheetPath([...tags, tags[0]])}&size=keys&language=de`);
  const pages = await printedPages(bytes);
  expect(await labelsOn(pages)).toEqual(tags.map(({ name, url }) => ({ name, url, width: 22 })));
  expect(pages[0].text.match(/Found\? Scan me\s+Gefunden\? Scannen/g)).toHaveLength(9);
});

test("a sheet is refused with its cause, and holds no other owner's tag", async () => {
  const [{ owner, tag }, other] = [await server.ownerWithTag(), await server.ownerWithTag()];
  const tooMany = Array.from({ length: MAX_TAGS_PER_SHEET + 1 }, () => ({ id: randomUUID() }));
  const faultOf = async (path) => (await owner.get(path)).body.error.message;
  expect((await owner.get(sheetPath([tag, other.tag]))).status).toBe(404);
  expect(await faultOf(sheetPath(tooMany))).toMatch(/1 to 50 tags/);
  expect(await faultOf('/labels.pdf')).toMatch(/1 to 50 tags/);
  expect(await faultOf(`${sheetPath([tag])}&size=huge`)).toMatch(/luggage, sticker, keys/);
  expect(await faultOf(`${sheetPath([tag])}&language=xx`)).toMatch(/Use one of: en/);
});

test("an edit changes a PNG's file name and none of its bytes", async () => {
  const { owner, tag } = await server.ownerWithTag();
  const png = () => owner.get(`/tags/${tag.id}/qr.png?language=ar`);
  const before = await png();
  await owner.editTag(tag.id, { name: '../"Ana"; 箱 🧳', itemType: 'keys', mode: 'lost' });
  const after = await png();
  expect(after.bytes.equals(before.bytes)).toBe(true);
  expect(await decodeQr(after.bytes)).toBe(tag.url);
  expect(after.headers['content-disposition']).toBe(
    `inline; filename="tag-Ana-_-${tag.shortCode}.png"; filename*=UTF-8''tag-Ana-%E7%AE%B1-${tag.shortCode}.png`,
  );
});

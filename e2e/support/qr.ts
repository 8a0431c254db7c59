import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

// Left to itself, the decoder downloads this file from a CDN.
const wasm = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(readFileSync(wasm)).buffer } });

/** Every QR code in a PNG or JPEG, read by a decoder that shares no code with the encoder. */
export function readQrCodes(image: Uint8Array) {
  return readBarcodes(image, { formats: ['QRCode'], tryHarder: true });
}

/** The text of the one QR code in an image, such as `await locator.screenshot()`. */
export async function decodeQr(image: Uint8Array): Promise<string> {
  const codes = await readQrCodes(image);
  if (codes.length !== 1) throw new Error(`Expected one QR code, found ${codes.length}.`);
  return codes[0]!.text;
}

/** Shapes 16 bytes as a UUID. `crypto.randomUUID` is missing on a page served over plain HTTP. */
export function uuidFrom(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0'))
    .join('')
    .replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}

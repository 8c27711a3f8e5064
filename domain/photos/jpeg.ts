const START_OF_SCAN = 0xda;
/** APP1 holds EXIF and XMP, APP13 holds IPTC, and the last is a comment. The colour profile stays. */
const METADATA = [0xe1, 0xed, 0xfe];

/** A JPEG that was just encoded, without the metadata that encoders write of their own accord. */
export function withoutMetadata(jpeg: Uint8Array): Uint8Array {
  const view = new DataView(jpeg.buffer, jpeg.byteOffset, jpeg.byteLength);
  const bare = new Uint8Array(jpeg.length);
  let length = 0;
  const keep = (from: number, to: number): void => {
    bare.set(jpeg.subarray(from, to), length);
    length += to - from;
  };

  let at = 2;
  keep(0, at);
  while (view.getUint8(at + 1) !== START_OF_SCAN) {
    const end = at + 2 + view.getUint16(at + 2);
    if (!METADATA.includes(view.getUint8(at + 1))) keep(at, end);
    at = end;
  }
  keep(at, jpeg.length);
  return bare.slice(0, length);
}

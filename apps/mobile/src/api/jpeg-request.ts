interface JpegRequestOptions {
  headers: Record<string, string>;
  body: string;
  bodySerializer: () => Uint8Array<ArrayBuffer>;
}

/** `body` only satisfies the generated type: `bodySerializer` supplies the bytes. */
export function buildJpegRequestOptions(content: Uint8Array<ArrayBuffer>): JpegRequestOptions {
  return { headers: { 'content-type': 'image/jpeg' }, body: '', bodySerializer: () => content };
}

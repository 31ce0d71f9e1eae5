const BOUNDARY = 'vico-3f9a1c7e5b2d48e6a0c4d7b19e82f65a';

export const MULTIPART_CONTENT_TYPE = `multipart/form-data; boundary=${BOUNDARY}`;

/**
 * Encodes a multipart body with one JPEG file and single-line `fields`. `FormData` cannot do this on a phone: expo/fetch
 * rejects a `{ uri }` part, and React Native's `Blob` rejects bytes.
 */
export function encodeJpegForm(
  fieldName: string,
  jpeg: Uint8Array,
  fields: Record<string, string | undefined>,
): Uint8Array {
  const encoder = new TextEncoder();
  const fieldParts = Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .map(
      ([name, value]) =>
        `--${BOUNDARY}\r\nContent-Disposition: form-data; name="${name}"\r\n\r\n${value}\r\n`,
    );
  const head = encoder.encode(
    fieldParts.join('') +
      `--${BOUNDARY}\r\n` +
      `Content-Disposition: form-data; name="${fieldName}"; filename="${fieldName}.jpg"\r\n` +
      'Content-Type: image/jpeg\r\n\r\n',
  );
  const tail = encoder.encode(`\r\n--${BOUNDARY}--\r\n`);

  const body = new Uint8Array(head.length + jpeg.length + tail.length);
  body.set(head);
  body.set(jpeg, head.length);
  body.set(tail, head.length + jpeg.length);
  return body;
}

import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { startWithOperator } from './support/admin.js';
import { createProduct } from './support/products.js';
import { createUser } from './support/users.js';

/** A phone's photo: 2400x1200 pixels as stored, upright by its EXIF orientation. */
const PHOTO = await sharp({
  create: { width: 2400, height: 1200, channels: 3, background: 'teal' },
})
  .withMetadata({ orientation: 6 })
  .jpeg()
  .toBuffer();

async function startWithProduct(columns = {}) {
  const { server, operator } = await startWithOperator();
  const { id } = createProduct(server, columns);
  const openForm = () => operator.open(`/admin/lists/products/${id}/image`);
  return {
    server,
    openForm,
    uploadImage: async (content: string | Buffer) =>
      (await openForm()).submit('Salvar foto', { file: { name: 'foto.jpg', content } }),
    getImageUrl: async () => (await createUser(server).http.get(`/products/${id}`)).body.imageUrl,
    listHosts: async () => (await server.http.get('/product-images/hosts')).body.hosts,
  };
}

describe('a product image', () => {
  it('is served upright, at most 800 pixels high and without metadata', async () => {
    const { server, uploadImage, getImageUrl } = await startWithProduct();

    await uploadImage(PHOTO);

    const { body } = await server.http.get(await getImageUrl()).expect(200);
    const metadata = await sharp(body).metadata();
    expect(metadata).toMatchObject({ format: 'webp', width: 400, height: 800 });
    expect(metadata.exif).toBeUndefined();
  });

  it.each([
    ['an SVG file', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
    ['a truncated JPEG file', PHOTO.subarray(0, 2000)],
  ])('is kept when its replacement is %s', async (_, content) => {
    const { uploadImage, getImageUrl } = await startWithProduct();
    await uploadImage(PHOTO);
    const imageUrl = await getImageUrl();

    const page = await uploadImage(content);

    expect(page.getError('file')).toContain('Não foi possível abrir a foto');
    expect(await getImageUrl()).toBe(imageUrl);
  });

  it('is no longer served after its removal', async () => {
    const { server, openForm, uploadImage, getImageUrl } = await startWithProduct();
    await uploadImage(PHOTO);
    const imageUrl = await getImageUrl();

    await (await openForm()).submit('Sim, remover');

    expect((await server.http.get(imageUrl)).status).toBe(404);
  });
});

describe('the image hosts of the privacy notice', () => {
  const imageUrl = 'https://cdn.example.com/a.jpg';

  it("include the host of a product's image_url", async () => {
    const { listHosts } = await startWithProduct({ imageUrl });

    expect(await listHosts()).toEqual(['cdn.example.com']);
  });

  it('omit a host once an upload replaces its image', async () => {
    const { uploadImage, listHosts } = await startWithProduct({ imageUrl });

    await uploadImage(PHOTO);

    expect(await listHosts()).toEqual([]);
  });
});

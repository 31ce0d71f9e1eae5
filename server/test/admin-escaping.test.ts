import { describe, expect, it } from 'vitest';
import { createStaff, startWithOperator, uploadSheet } from './support/admin.js';
import { createProfessional, createReview } from './support/booking.js';
import { PRODUCT_CELLS, toCsv } from './support/catalog-import.js';
import { createProduct } from './support/products.js';
import { createUser } from './support/users.js';

const MARKUP = `"'></textarea></title><b id="injected">x</b>`;

describe("users' text", () => {
  it('stays text in lists, forms and the history', async () => {
    const { server, operator } = await startWithOperator();
    const product = createProduct(server, { name: MARKUP, ingredients: [MARKUP] });
    const professional = createProfessional(server, { name: MARKUP, biography: MARKUP });
    const review = await createReview(server, professional, createUser(server), {
      text: MARKUP,
      doctorVerified: true,
    });
    createStaff(server, { name: MARKUP, clinic: MARKUP });
    const paths = [
      '/admin/lists/products',
      `/admin/lists/products/${product.id}`,
      '/admin/lists/offers',
      `/admin/lists/stores?query=${encodeURIComponent(MARKUP)}`,
      `/admin/lists/professionals/${professional.row.id}`,
      '/admin/reviews',
      `/admin/reviews/${review.id}/remove`,
      '/admin/team',
      '/admin/history',
    ];

    const pages = await Promise.all(paths.map((path) => operator.open(path)));

    for (const page of pages) {
      expect(page.text, page.path).toContain(MARKUP);
      expect(page.query('#injected'), page.path).toHaveLength(0);
    }
  });

  it('stays text in the preview of an upload', async () => {
    const { operator } = await startWithOperator();
    const csv = toCsv(PRODUCT_CELLS, { name: MARKUP, category: MARKUP, [MARKUP]: 'x' });

    const preview = await uploadSheet(operator, 'products', csv);

    expect(preview.text).toContain(MARKUP);
    expect(preview.query('#injected')).toHaveLength(0);
  });
});

import { Get, Param, Post } from '@nestjs/common';
import { MAX_IMAGE_MEGAPIXELS, resizeImage } from '../../catalog/images/resize-image.js';
import { Database } from '../../database/database.js';
import { productsList } from '../../operations/lists/products.list.js';
import { setProductImage } from '../../operations/lists/set-product-image.js';
import type { StaffSession } from '../../operations/staff/staff-sessions.service.js';
import { type PageResult, redirectTo } from '../http/page-result.js';
import { getRecordPath } from '../http/paths.js';
import { Posted, type PostedForm } from '../http/posted-form.js';
import { StaffController } from '../http/staff-controller.decorator.js';
import { CurrentSession } from '../http/staff-request.js';
import { AcceptsUpload } from '../http/upload.guard.js';
import { applyOnce } from '../submissions/submissions.js';
import { getRecord } from './get-record.js';
import { ProductImagePage } from './product-image.page.js';

const PROBLEM_TEXTS = {
  missing: 'Escolha uma foto.',
  unreadable: 'Não foi possível abrir a foto. Envie um arquivo JPG, PNG ou WebP.',
  too_many_pixels: `A foto passa de ${MAX_IMAGE_MEGAPIXELS} megapixels. Envie uma versão menor.`,
};

const CONFLICT_TEXT =
  'Alguém trocou a foto enquanto você estava nesta página, e a dessa pessoa foi mantida. Veja a foto atual antes de tentar de novo.';

@StaffController('lists/products/:id/image', 'operator')
export class ProductImageController {
  constructor(private readonly database: Database) {}

  @Get()
  showImageForm(@Param('id') id: string): PageResult {
    return <ProductImagePage product={getRecord(this.database, productsList, id)} errors={{}} />;
  }

  @Post()
  @AcceptsUpload()
  async uploadImage(
    @Param('id') id: string,
    @CurrentSession() session: StaffSession,
    @Posted() form: PostedForm,
  ): Promise<PageResult> {
    const result = form.file
      ? await resizeImage(form.file.buffer)
      : ({ problem: 'missing' } as const);
    if ('bytes' in result) return this.saveImage(id, result.bytes, session, form);
    const product = getRecord(this.database, productsList, id);
    return <ProductImagePage product={product} errors={{ file: PROBLEM_TEXTS[result.problem] }} />;
  }

  @Post('remove')
  removeImage(
    @Param('id') id: string,
    @CurrentSession() session: StaffSession,
    @Posted() form: PostedForm,
  ): PageResult {
    return this.saveImage(id, null, session, form);
  }

  private saveImage(id: string, bytes: Buffer | null, { member }: StaffSession, form: PostedForm) {
    return applyOnce(this.database, form.submission, () => {
      const product = getRecord(this.database, productsList, id);
      if ((product.imageId ?? '') !== (form.values.imageId ?? '')) {
        return <ProductImagePage product={product} errors={{ form: CONFLICT_TEXT }} />;
      }
      setProductImage(this.database, product, bytes, member.id);
      return redirectTo(getRecordPath('products', id), bytes ? 'image_saved' : 'image_removed');
    });
  }
}

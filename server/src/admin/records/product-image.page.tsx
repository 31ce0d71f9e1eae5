import type { ProductRow } from '../../catalog/catalog.tables.js';
import { getRecordPath } from '../http/paths.js';
import type { FormErrors } from '../http/posted-form.js';
import { MAX_UPLOAD_MB } from '../http/upload.guard.js';
import { Button } from '../ui/buttons.js';
import { Card } from '../ui/card.js';
import { FileField } from '../ui/fields.js';
import { Form } from '../ui/form.js';
import { Page } from '../ui/layout.js';
import { ProductPhoto } from './record-aside.js';

export function ProductImagePage({ product, errors }: { product: ProductRow; errors: FormErrors }) {
  const productPath = getRecordPath('products', product.id);
  const hiddenValues = { imageId: product.imageId ?? '' };
  return (
    <Page
      title="Foto do *produto*"
      back={{ href: productPath, label: product.name }}
      description="O Viço reduz a foto, apaga os dados de câmera e de local e a guarda no próprio servidor."
    >
      <div class="columns">
        <Form
          action={`${productPath}/image`}
          state={{ values: {}, errors }}
          hiddenValues={hiddenValues}
          hasFile
        >
          <Card>
            <FileField
              label="Escolha a foto"
              icon="image"
              accept="image/jpeg,image/png,image/webp"
              hint={`JPG, PNG ou WebP, de até ${MAX_UPLOAD_MB} MB. Fica melhor com fundo branco ou transparente.`}
            />
          </Card>
          <div class="actions">
            <Button variant="primary" busyLabel="Enviando…">
              Salvar foto
            </Button>
          </div>
        </Form>
        <Card title="Foto atual">
          <ProductPhoto product={product} />
          {product.imageId && (
            <details>
              <summary>Remover a foto</summary>
              <Form action={`${productPath}/image/remove`} hiddenValues={hiddenValues}>
                <p class="muted">Para tê-la de volta, será preciso enviar o arquivo de novo.</p>
                <Button variant="danger">Sim, remover</Button>
              </Form>
            </details>
          )}
        </Card>
      </div>
    </Page>
  );
}

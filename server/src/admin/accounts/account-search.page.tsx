import type { FormState } from '../http/posted-form.js';
import { Button } from '../ui/buttons.js';
import { Card } from '../ui/card.js';
import { TextField } from '../ui/fields.js';
import { Form } from '../ui/form.js';
import { Page } from '../ui/layout.js';
import { Notice } from '../ui/status.js';

export const ACCOUNTS_PATH = '/admin/accounts';

export function AccountSearchPage({ state }: { state: FormState }) {
  return (
    <Page
      eyebrow="Pessoas"
      title="Contas do *app*"
      description="Para corrigir uma data de nascimento, ou liberar a troca do responsável de um adolescente."
    >
      <div class="narrow stack">
        <Form action={ACCOUNTS_PATH} state={state}>
          <Card>
            <TextField
              name="phone"
              label="Celular da conta"
              type="tel"
              mask="phone"
              placeholder="(11) 91234-5678"
              hint="O número inteiro, com DDD."
              hasAutofocus
            />
            <div class="actions">
              <Button variant="primary" icon="magnifying-glass">
                Buscar conta
              </Button>
            </div>
          </Card>
        </Form>
        <Notice tone="neutral">
          O painel não lista as contas, e nunca mostra as análises, a rotina nem o perfil de
          ninguém.
        </Notice>
      </div>
    </Page>
  );
}

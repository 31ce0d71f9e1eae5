import type { StaffMember } from '../../operations/staff/staff.queries.js';
import type { FormState } from '../http/posted-form.js';
import { Button } from '../ui/buttons.js';
import { Card } from '../ui/card.js';
import { TextField } from '../ui/fields.js';
import { Form } from '../ui/form.js';
import { Page } from '../ui/layout.js';

export const MIN_PASSWORD_LENGTH = 12;

export function PasswordPage({ member, state }: { member: StaffMember; state: FormState }) {
  const isTemporary = member.temporaryPasswordExpiresAt !== null;
  return (
    <Page
      eyebrow={member.email}
      title={isTemporary ? 'Crie a sua *senha*' : 'Trocar a *senha*'}
      description={
        isTemporary
          ? 'Você entrou com uma senha provisória. Escolha uma que só você saiba.'
          : 'Ao trocar, os outros aparelhos em que você entrou são desconectados.'
      }
    >
      <div class="narrow">
        <Form action="/admin/password" state={state}>
          <Card>
            {!isTemporary && (
              <TextField
                name="currentPassword"
                label="Senha atual"
                type="password"
                autocomplete="current-password"
              />
            )}
            <TextField
              name="newPassword"
              label="Nova senha"
              type="password"
              autocomplete="new-password"
              hint={`Uma frase de ${MIN_PASSWORD_LENGTH} caracteres ou mais é fácil de lembrar e difícil de adivinhar.`}
            />
            <TextField
              name="repeatedPassword"
              label="Repita a nova senha"
              type="password"
              autocomplete="new-password"
            />
          </Card>
          <div class="actions">
            <Button variant="primary">Salvar senha</Button>
          </div>
        </Form>
      </div>
    </Page>
  );
}

import type { FormState } from '../http/posted-form.js';
import { Button } from '../ui/buttons.js';
import { TextField } from '../ui/fields.js';
import { Form } from '../ui/form.js';
import { HtmlDocument, RedirectNotice } from '../ui/layout.js';

export function SignInPage({ state }: { state: FormState }) {
  const { email, next } = state.values;
  return (
    <HtmlDocument title="Entrar">
      <main class="sign-in">
        <div class="sign-in-hero">
          <p class="brand">Viço</p>
          <img src="/admin/assets/icon.svg" alt="" width="300" height="300" />
          <p class="sign-in-motto">
            Por trás de cada rotina, <em>o seu cuidado.</em>
          </p>
        </div>
        <div class="sign-in-form stack">
          <div>
            <p class="eyebrow">Equipe e clínicas parceiras</p>
            <h1>
              Entre no <em>painel</em>
            </h1>
          </div>
          <RedirectNotice />
          <Form action="/admin/sign-in" state={state} hiddenValues={{ next }}>
            <TextField
              name="email"
              label="E-mail"
              type="email"
              autocomplete="username"
              hasAutofocus={!email}
            />
            <TextField
              name="password"
              label="Senha"
              type="password"
              autocomplete="current-password"
              hasAutofocus={Boolean(email)}
            />
            <Button variant="primary" busyLabel="Entrando…">
              Entrar
            </Button>
          </Form>
          <p class="field-hint">
            Esqueceu a senha? Peça uma provisória à equipe do Viço. A conta do app não vale aqui.
          </p>
        </div>
      </main>
    </HtmlDocument>
  );
}

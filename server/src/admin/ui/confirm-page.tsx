import type { ComponentChildren } from 'preact';
import type { FormState } from '../http/posted-form.js';
import { usePage } from '../http/render-page.js';
import { Button, LinkButton } from './buttons.js';
import { Card } from './card.js';
import { Form } from './form.js';
import { Page } from './layout.js';

interface ConfirmPageProps {
  title: string;
  /** The record that the action is about. */
  subject: string;
  effects: string[];
  confirmLabel: string;
  variant?: 'danger' | 'primary';
  backPath: string;
  state?: FormState;
  hiddenValues?: Record<string, string | undefined>;
  /** Fields, below the effects. */
  children?: ComponentChildren;
}

/** Asks before an action. The form posts to the page's own path. */
export function ConfirmPage(props: ConfirmPageProps) {
  const { title, subject, effects, confirmLabel, variant = 'danger', backPath, children } = props;
  return (
    <Page title={title} back={{ href: backPath, label: 'Voltar' }}>
      <div class="narrow">
        <Form action={usePage().path} state={props.state} hiddenValues={props.hiddenValues}>
          <Card>
            <strong class="subject">{subject}</strong>
            <ul class="bullets">
              {effects.map((effect) => (
                <li>{effect}</li>
              ))}
            </ul>
            {children}
          </Card>
          <div class="actions">
            <Button variant={variant} busyLabel="Aguarde…">
              {confirmLabel}
            </Button>
            <LinkButton href={backPath} variant="quiet">
              Deixar como está
            </LinkButton>
          </div>
        </Form>
      </div>
    </Page>
  );
}

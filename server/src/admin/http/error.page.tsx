import { Button, LinkButton } from '../ui/buttons.js';
import { EmptyState } from '../ui/empty-state.js';
import { HiddenFields } from '../ui/form.js';
import type { IconName } from '../ui/icon.js';
import { Layout } from '../ui/layout.js';
import { ADMIN_PATH } from './paths.js';
import type { FormValues } from './posted-form.js';
import { MAX_UPLOAD_MB } from './upload.guard.js';

interface ErrorText {
  icon: IconName;
  title: string;
  message: string;
}

const UNEXPECTED_ERROR: ErrorText = {
  icon: 'cloud-warning',
  title: 'Algo deu *errado*',
  message: 'O problema foi do nosso lado. Tente de novo em instantes.',
};

/** By error code, or else by status. */
const ERROR_TEXTS: Record<string, ErrorText> = {
  400: {
    icon: 'warning-circle',
    title: 'Não entendemos o *envio*',
    message: 'Volte à página, atualize e tente de novo.',
  },
  401: {
    icon: 'clock-countdown',
    title: 'Sua sessão *terminou*',
    message: 'Nada foi salvo.',
  },
  403: {
    icon: 'shield-warning',
    title: 'Envio *bloqueado*',
    message: 'Esse formulário veio de outro site, então nada foi alterado.',
  },
  404: {
    icon: 'compass',
    title: 'Página não *encontrada*',
    message: 'O endereço está errado, ou o que havia aqui não existe mais.',
  },
  413: {
    icon: 'warning-circle',
    title: 'Texto grande *demais*',
    message: 'Nada foi salvo. Volte e encurte o que você digitou.',
  },
  429: {
    icon: 'hourglass',
    title: 'Muitas *tentativas*',
    message: 'Espere um minuto e tente de novo.',
  },
  503: {
    icon: 'hourglass',
    title: 'O servidor está *ocupado*',
    message: 'Uma importação grande deve estar terminando. Tente de novo em instantes.',
  },
  wrong_staff_role: {
    icon: 'lock',
    title: 'Você não tem *acesso* a esta área',
    message: 'Se você precisa dela, fale com a equipe do Viço.',
  },
  upload_too_large: {
    icon: 'file-x',
    title: 'Arquivo grande *demais*',
    message: `O limite é de ${MAX_UPLOAD_MB} MB, e nada foi alterado. Volte e envie um arquivo menor.`,
  },
  import_expired: {
    icon: 'clock-countdown',
    title: 'Esta conferência *expirou*',
    message: 'Nada foi alterado. Envie a planilha de novo para continuar.',
  },
};

interface ErrorPageProps {
  statusCode: number;
  errorCode: string;
  postedValues: FormValues;
  url: string;
}

/** Where a later attempt can succeed, the page keeps what was typed and offers to send it again. */
export function ErrorPage({ statusCode, errorCode, postedValues, url }: ErrorPageProps) {
  const { icon, title, message } =
    ERROR_TEXTS[errorCode] ?? ERROR_TEXTS[statusCode] ?? UNEXPECTED_ERROR;
  const fieldNames = Object.keys(postedValues);
  const isSignedOut = statusCode === 401;
  const canResend =
    (isSignedOut || statusCode >= 500) &&
    fieldNames.length > 0 &&
    !fieldNames.some((name) => /password/i.test(name));
  const resendHint = isSignedOut
    ? 'O que você digitou continua aqui: entre em outra aba, volte e envie de novo.'
    : 'O que você digitou continua aqui, e reenviar não duplica nada.';

  return (
    <Layout title={title}>
      <EmptyState
        icon={icon}
        title={title}
        level={1}
        message={canResend ? `${message} ${resendHint}` : message}
      >
        {canResend ? (
          <form class="actions" method="post" action={url}>
            {isSignedOut && (
              <LinkButton href="/admin/sign-in" opensNewTab>
                Entrar em outra aba
              </LinkButton>
            )}
            <HiddenFields values={postedValues} />
            <Button variant="primary">Enviar de novo</Button>
          </form>
        ) : (
          <LinkButton href={ADMIN_PATH} variant="primary">
            {isSignedOut ? 'Entrar' : 'Ir para o início'}
          </LinkButton>
        )}
      </EmptyState>
    </Layout>
  );
}

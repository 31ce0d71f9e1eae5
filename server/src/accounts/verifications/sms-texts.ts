import type { Language } from '../../common/language.js';

interface SmsTexts {
  renderSignUpCode(code: string): string;
  renderResetCode(code: string): string;
  /** Takes no name, because a user's text must not reach another person's phone. */
  renderGuardianCode(code: string, minorPhoneSuffix: string): string;
  alreadyRegisteredNotice: string;
  notRegisteredNotice: string;
}

export const SMS_TEXTS: Record<Language, SmsTexts> = {
  'pt-BR': {
    renderSignUpCode: (code) => `Viço: seu código de cadastro é ${code}. Não compartilhe.`,
    renderResetCode: (code) => `Viço: seu código para trocar a senha é ${code}. Não compartilhe.`,
    renderGuardianCode: (code, minorPhoneSuffix) =>
      `Viço: um adolescente (celular final ${minorPhoneSuffix}) indicou você como responsável ` +
      `para usar nosso app de análise de pele por foto. Se autoriza e vai supervisionar, ` +
      `informe a ele o código ${code}.`,
    alreadyRegisteredNotice:
      'Viço: este número já tem uma conta. Entre com sua senha ou toque em "Esqueci a senha". ' +
      'Se não foi você, ignore.',
    notRegisteredNotice:
      'Viço: pediram uma nova senha, mas este número não tem conta. Se não foi você, ignore.',
  },
  en: {
    renderSignUpCode: (code) => `Viço: your sign-up code is ${code}. Do not share it.`,
    renderResetCode: (code) => `Viço: your password reset code is ${code}. Do not share it.`,
    renderGuardianCode: (code, minorPhoneSuffix) =>
      `Viço: a teenager (phone ending in ${minorPhoneSuffix}) named you as their guardian to ` +
      `use our photo skin analysis app. If you agree and will supervise, give them the code ` +
      `${code}.`,
    alreadyRegisteredNotice:
      'Viço: this number already has an account. Sign in or tap "Forgot password". ' +
      'If this was not you, ignore it.',
    notRegisteredNotice:
      'Viço: a new password was requested, but this number has no account. ' +
      'If this was not you, ignore it.',
  },
};

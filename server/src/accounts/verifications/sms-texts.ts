import type { Language } from '../../common/language.js';

interface SmsTexts {
  renderSignUpCode(code: string): string;
  renderResetCode(code: string): string;
  renderRecoveryCode(code: string): string;
  renderPhoneChangeCode(code: string): string;
  /** Takes no name, because a user's text must not reach another person's phone. */
  renderGuardianCode(code: string, minorPhoneSuffix: string): string;
  renderGuardianChangeCode(code: string, minorPhoneSuffix: string, newPhoneSuffix: string): string;
  alreadyRegisteredNotice: string;
  phoneTakenNotice: string;
}

export const SMS_TEXTS: Record<Language, SmsTexts> = {
  'pt-BR': {
    renderSignUpCode: (code) => `Viço: seu código de cadastro é ${code}. Não compartilhe.`,
    renderResetCode: (code) => `Viço: seu código para trocar a senha é ${code}. Não compartilhe.`,
    renderRecoveryCode: (code) =>
      `Viço: houve muitos pedidos de nova senha para sua conta. Se precisar trocar, use o ` +
      `código ${code}, válido por 24 horas. Não compartilhe.`,
    renderPhoneChangeCode: (code) =>
      `Viço: seu código para confirmar este celular é ${code}. Não compartilhe.`,
    renderGuardianCode: (code, minorPhoneSuffix) =>
      `Viço: adolescente (final ${minorPhoneSuffix}) quer análise de pele por foto. Se é responsável ` +
      `e autoriza, passe o código ${code} e supervisione em Família, no app Viço.`,
    renderGuardianChangeCode: (code, minorPhoneSuffix, newPhoneSuffix) =>
      `Viço: adolescente (final ${minorPhoneSuffix}) quer trocar você por outro responsável ` +
      `(final ${newPhoneSuffix}). Só passe o código ${code} se concordar.`,
    alreadyRegisteredNotice:
      'Viço: este número já tem uma conta. Entre com sua senha ou toque em "Esqueci a senha". ' +
      'Se não foi você, ignore.',
    phoneTakenNotice:
      'Viço: tentaram usar este número em outra conta, mas ele já tem uma e nada mudou. ' +
      'Se não foi você, ignore.',
  },
  en: {
    renderSignUpCode: (code) => `Viço: your sign-up code is ${code}. Do not share it.`,
    renderResetCode: (code) => `Viço: your password reset code is ${code}. Do not share it.`,
    renderRecoveryCode: (code) =>
      `Viço: there were many password reset requests for your account. If you need one, use ` +
      `the code ${code}, valid for 24 hours. Do not share it.`,
    renderPhoneChangeCode: (code) =>
      `Viço: your code to confirm this phone is ${code}. Do not share it.`,
    renderGuardianCode: (code, minorPhoneSuffix) =>
      `Viço: a teen (phone ending ${minorPhoneSuffix}) wants photo skin analysis. If you are their ` +
      `guardian and agree, give code ${code}, then supervise in Family in our app.`,
    renderGuardianChangeCode: (code, minorPhoneSuffix, newPhoneSuffix) =>
      `Viço: a teen (phone ending ${minorPhoneSuffix}) wants to replace you with another guardian ` +
      `(ending ${newPhoneSuffix}). Give them the code ${code} only if you agree.`,
    alreadyRegisteredNotice:
      'Viço: this number already has an account. Sign in or tap "Forgot password". ' +
      'If this was not you, ignore it.',
    phoneTakenNotice:
      'Viço: someone tried to use this number in another account. It already has one, so ' +
      'nothing changed. If this was not you, ignore it.',
  },
};

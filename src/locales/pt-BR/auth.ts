export const auth = {
  welcome: {
    appName: 'Viço',
    title: 'Entenda a\nsua *pele.*',
    description: 'Uma foto, uma rotina que cabe no seu bolso. A foto nunca fica guardada.',
    disclaimer: 'Entendo que o Viço é educativo e não substitui uma consulta com dermatologista.',
    disclaimerRequired: 'Marque o aviso acima para continuar.',
    signUp: 'Criar conta',
    signIn: 'Entrar com celular',
    clinicCode: 'Tenho um código de clínica',
    accountDeleted: 'Sua conta e seus dados foram excluídos.',
  },
  fields: {
    phone: 'Celular',
    phoneInvalid: 'Informe um celular com DDD, como (11) 91234-5678.',
    password: 'Senha',
    newPassword: 'Nova senha',
    passwordHint: 'Pelo menos {{count}} caracteres.',
    passwordRequired: 'Informe sua senha.',
    passwordTooShort: 'Use pelo menos {{count}} caracteres.',
    passwordTooLong: 'Use no máximo {{count}} caracteres.',
    birthDate: 'Data de nascimento',
    dayFirstFormat: 'DD/MM/AAAA',
    monthFirstFormat: 'MM/DD/AAAA',
    birthDateInvalid: 'Informe uma data válida, no formato {{format}}.',
    birthDateInFuture: 'Essa data ainda não chegou. Confira o ano.',
    smsCode: 'Código de 6 dígitos',
    smsCodeIncomplete: 'Digite os 6 dígitos do SMS.',
    consent:
      'Aceito os Termos de uso e autorizo o uso dos meus dados como diz o Aviso de privacidade.',
    consentRequired: 'Marque para criar sua conta.',
    terms: 'Termos de uso',
    privacy: 'Aviso de privacidade',
  },
  signUp: {
    title: 'Crie sua *conta*',
    description: 'Vamos confirmar seu celular por SMS.',
    birthDateHint: 'O Viço é para quem tem {{age}} anos ou mais.',
    underageTitle: 'Ainda não é a *hora*',
    underageMessage:
      'O Viço é para quem tem {{age}} anos ou mais. Não criamos uma conta nem guardamos seus dados.',
    backToStart: 'Voltar ao início',
  },
  smsCode: {
    title: 'Confira seu *SMS*',
    description: 'Digite em até 10 minutos o código que enviamos para {{phone}}.',
    submit: 'Confirmar',
    resend: 'Reenviar código',
    resendIn: 'Reenviar em {{count}} s',
    resent: 'Enviamos um novo SMS.',
    registeredHint: 'Se esse celular já tiver conta, o SMS traz um aviso no lugar do código.',
  },
  signIn: {
    title: 'Que bom ver *você*',
    description: 'Entre com seu celular e sua senha.',
    submit: 'Entrar',
    forgotPassword: 'Esqueci a senha',
  },
  reset: {
    title: 'Esqueceu a *senha?*',
    description: 'Informe o celular da sua conta para receber um código por SMS.',
    sendCode: 'Enviar código',
    confirmTitle: 'Crie uma nova *senha*',
    codeDescription:
      'Se {{phone}} tiver conta no Viço, vai receber por SMS um código válido por 10 minutos.',
    resent: 'Se esse celular tiver conta, vai receber um novo SMS.',
    recoveryDescription:
      'Houve muitos pedidos para {{phone}}. Se ele tem conta, recebeu nas últimas 24 horas um SMS com um código mais longo.',
    recoveryCode: 'Código de 12 dígitos',
    recoveryCodeIncomplete: 'Digite os 12 dígitos do SMS.',
    submit: 'Salvar e entrar',
  },
  changePassword: {
    title: 'Alterar *senha*',
    description: 'Sua conta continua aberta só neste aparelho.',
    currentPassword: 'Senha atual',
    currentPasswordWrong: 'Essa não é a sua senha atual.',
    submit: 'Salvar nova senha',
    saved: 'Senha alterada.',
  },
  changePhone: {
    link: 'Alterar celular',
    newPhone: 'Novo celular',
    saved: 'Celular confirmado. Use esse número para entrar.',
    verified: {
      title: 'Alterar *celular*',
      description: 'Hoje você entra com {{phone}}. Vamos confirmar o novo número por SMS.',
    },
    repeated: {
      title: 'Confirme seu *celular*',
      description: 'Vamos enviar um código por SMS para conferir que {{phone}} continua sendo seu.',
    },
    unverified: {
      title: 'Confirme seu *celular*',
      description: 'A clínica informou este número. Confira para receber um código por SMS.',
      noticeTitle: 'Confirme seu celular',
      notice: 'Assim você recebe por SMS os avisos das suas consultas.',
    },
    displaced: {
      title: 'Informe seu *celular*',
      description:
        'A clínica informou {{phone}}, mas outra conta confirmou esse número. Seus dados continuam só seus.',
      noticeTitle: 'Informe seu celular',
      notice:
        'O número que a clínica informou é de outra conta. Sem o seu, não dá para recuperar a senha.',
    },
  },
  guardian: {
    title: 'Quem é seu *responsável?*',
    description: {
      supervision:
        'Dos 13 aos 15 anos, um responsável acompanha você e recebe um código por SMS para autorizar.',
      acknowledgement:
        'Aos 16 e 17 anos, um responsável precisa saber que você usa o Viço, mas só acompanha sua conta se você convidar.',
    },
    name: 'Nome do responsável',
    nameRequired: 'Informe o nome do seu responsável.',
    phone: 'Celular do responsável',
    confirmation: {
      supervision: 'Meu responsável sabe que quero usar o Viço e vai me acompanhar.',
      acknowledgement: 'Meu responsável sabe que vou usar o Viço e está de acordo.',
    },
    confirmationRequired: 'Converse com seu responsável e marque para continuar.',
    pendingTitle: 'Falta seu *responsável*',
    pendingDescription:
      'Peça o código que enviamos por SMS. A análise de pele fica bloqueada até você digitá-lo.',
    noCodeDescription:
      'Não há um código válido agora. Envie um ao seu responsável para liberar a análise de pele.',
    sendCode: 'Enviar código',
    correct: 'Corrigir',
    correctLabel: 'Corrigir os dados do responsável',
    clinicPhone:
      'A clínica cadastrou você com {{phone}}. Se esse é o celular do seu responsável, informe o seu primeiro.',
    dataRights: 'Exportar ou excluir dados',
    signOut: 'Sair da conta',
  },
  changeGuardian: {
    other: {
      title: 'Trocar de *responsável*',
      description:
        'Vamos enviar um código por SMS para a nova pessoa. Se seu responsável atual já confirmou o celular, ele também recebe um.',
    },
    same: {
      title: 'Mandar o SMS de *novo*',
      description: 'Seu responsável recebe um código e as instruções para acompanhar você.',
    },
    codesTitle: 'Digite os dois *códigos*',
    codesDescription: 'Cada pessoa recebeu um por SMS. Eles valem por 10 minutos.',
    codeTitle: 'Digite o *código*',
    codeDescription: 'Peça o código que enviamos por SMS. Ele vale por 10 minutos.',
    currentCode: 'Código de {{name}}, responsável atual',
    code: 'Código de {{name}}',
    saved: 'Responsável confirmado.',
  },
  clinicCode: {
    title: 'Código da *clínica*',
    description: 'Digite o código que você recebeu para trazer a análise feita na clínica.',
    label: 'Código de 8 caracteres',
    hint: 'Vale por 30 dias e funciona uma vez.',
    incomplete: 'Digite as 8 letras e números do código.',
    phoneDescription: 'Para continuar sem esperar, digite o celular que você informou à clínica.',
    redeem: 'Trazer minha análise',
    passwordTitle: 'Crie sua *senha*',
    passwordDescription:
      'Sua análise está pronta. Nas próximas vezes, entre com o celular de final {{phoneSuffix}} e esta senha.',
    analysisConsent:
      'Autorizo o Viço a guardar a análise da clínica, um dado sensível, e a analisar as fotos que eu enviar. Posso revogar no Perfil.',
    analysisConsentRequired: 'Marque para trazer sua análise.',
    submit: 'Criar conta',
  },
  errors: {
    under_minimum_age: 'O Viço é para quem tem 13 anos ou mais.',
    invalid_credentials: 'Celular ou senha incorretos.',
    invalid_code: 'Código incorreto. Confira o SMS mais recente.',
    code_expired: 'Esse código não vale mais. Peça um novo.',
    sms_failed: 'Não conseguimos enviar o SMS. Tente de novo.',
    sms_budget_spent: 'Nosso envio de SMS chegou ao limite de hoje. Tente de novo em {{wait}}.',
    phone_country_not_supported: 'Ainda não enviamos SMS para o país desse número.',
    phone_unchanged: 'Esse já é o celular da sua conta.',
    phone_owns_listing:
      'Seu perfil profissional está ligado a este celular. Fale com a equipe do Viço para trocar.',
    too_many_sms: 'Foram muitos pedidos de SMS. Tente de novo em {{wait}}.',
    too_many_attempts: 'Muitas tentativas erradas. Tente de novo em {{wait}}.',
    birth_date_required: 'Para proteger sua conta, confirme também sua data de nascimento.',
    wrong_birth_date:
      'Essa data de nascimento não confere. Se você nunca teve conta com este celular, volte e crie a sua, ou fale com a gente.',
    guardian_phone_not_distinct: 'O celular do responsável precisa ser diferente do seu.',
    guardian_not_pending: 'A etapa do responsável já foi concluída.',
    invalid_clinic_code:
      'Esse código não existe, venceu ou já foi usado. Confira com a clínica ou, se já criou sua senha, entre com o celular.',
    clinic_code_account_exists:
      'O celular desse código já tem conta. Entre com ele e use o código no Perfil. Se a conta não é sua, crie a sua primeiro.',
    clinic_code_phone_mismatch: 'Esse código é de outro celular. Confira o número com a clínica.',
  },
} as const;

export const common = {
  back: 'Voltar',
  close: 'Fechar',
  dismissSheet: 'Dispensar painel',
  cancel: 'Cancelar',
  pair: '{{first}} e {{last}}',
  continue: 'Continuar',
  save: 'Salvar',
  retry: 'Tentar de novo',
  loading: 'Carregando',
  clearSearch: 'Limpar busca',
  openProfile: 'Abrir perfil',
  openSettings: 'Abrir ajustes',
  showPassword: 'Mostrar senha',
  hidePassword: 'Ocultar senha',
  previousMonth: 'Mês anterior',
  nextMonth: 'Próximo mês',
  offlineBanner: 'Sem conexão com o Viço. Mostrando o que já estava salvo.',
  offlineTitle: 'Sem *conexão*',
  outageTitle: 'Estamos fora do *ar*',
  connection: {
    banner: {
      no_network: 'Sem internet. Mostrando o que já estava salvo.',
      outage: 'O Viço está fora do ar. Mostrando o que já estava salvo.',
    },
    error: {
      no_network: 'Isso precisa de conexão. Confira sua internet e tente de novo.',
      outage:
        'O Viço está fora do ar, e o problema não é a sua internet. Tente de novo em instantes.',
    },
  },
  write: {
    unconfirmed:
      'A conexão com o Viço caiu, e ainda não sabemos se deu certo. Conferimos assim que ela voltar, sem repetir nada.',
    confirmedLater: 'Seu envio anterior deu certo. Vale o que foi enviado naquela hora.',
    failedLater: 'A conexão voltou, mas seu último envio não foi salvo. Tente de novo.',
    cancelledTooLate: 'Não deu tempo de cancelar: já estava concluído e ficou salvo.',
    errors: {
      cancelled: 'Envio cancelado. Nada foi salvo.',
      in_progress: 'Aguarde: o envio anterior ainda não terminou.',
      earlier_write_applied:
        'Seu envio anterior deu certo, então este não foi feito. Confira antes de repetir.',
      response_erased: 'Seu envio anterior deu certo. Atualizamos os dados.',
      unknown:
        'Tivemos um problema do nosso lado e não sabemos se foi salvo. Confira antes de repetir.',
    },
  },
  errorTitle: 'Não deu para *carregar*',
  crashTitle: 'Algo saiu do *lugar*',
  crashBody: 'Seus dados estão seguros. Toque abaixo para recomeçar.',
  showMore: 'Mostrar mais',
  characterCount: '{{length}} de {{limit}} caracteres',
  tooLong: 'Use até {{limit}} caracteres.',
  checkboxRequired: 'Falta marcar a última opção do formulário.',
  discard: {
    title: 'Sair sem enviar?',
    message: 'O que você escreveu será apagado.',
    confirm: 'Sair e apagar',
    cancel: 'Continuar aqui',
  },
  tabs: {
    Home: 'Início',
    Routine: 'Rotina',
    Products: 'Produtos',
    Professionals: 'Médicos',
    Progress: 'Evolução',
  },
  wait: {
    seconds_one: '{{count}} segundo',
    seconds_other: '{{count}} segundos',
    minutes_one: '{{count}} minuto',
    minutes_other: '{{count}} minutos',
  },
  errors: {
    needs_connection:
      'Isso precisa de conexão, e o Viço não respondeu. Tente de novo em instantes.',
    internal_error: 'Tivemos um problema do nosso lado. Tente de novo em instantes.',
    invalid_request: 'Confira os dados e tente de novo.',
    invalid_session: 'Sua sessão terminou. Entre de novo para continuar.',
    guardian_required: 'Falta a etapa do seu responsável para continuar.',
    not_found: 'Não encontramos o que você procurava.',
    too_many_requests: 'Muitas tentativas. Tente de novo em {{wait}}.',
  },
} as const;

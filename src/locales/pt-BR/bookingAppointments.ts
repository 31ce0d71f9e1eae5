export const form = {
  title: 'Agendar consulta',
  changeSlot: 'Trocar horário',
  name: 'Nome de quem vai à consulta',
  nameRequired: 'Informe o nome.',
  note: 'Recado (opcional)',
  notePlaceholder: 'O que você gostaria de conversar?',
  shareAnalysis:
    'Compartilhar minha análise de {{date}} com este profissional. O acesso termina se a consulta for cancelada ou recusada.',
  privacy: 'O profissional verá seu nome, seu telefone e seu recado.',
  offline: 'Agendar precisa de conexão. O que você escreveu fica aqui.',
  confirm: 'Confirmar pedido',
  pendingTitle: 'Pedido *enviado*',
  pendingMessage: 'O horário fica reservado para você. Avisamos por SMS quando houver resposta.',
  done: 'Concluir',
} as const;

export const appointments = {
  title: 'Minhas consultas',
  next: 'Próxima consulta',
  period: { upcoming: 'Próximas', past: 'Anteriores' },
  status: {
    pending: 'Aguardando confirmação',
    confirmed: 'Confirmada',
    declined: 'Não aceita',
    cancelled: 'Cancelada',
    completed: 'Concluída',
  },
  empty: {
    upcoming: {
      title: 'Nada *marcado*',
      message: 'Encontre um profissional perto de você e peça um horário.',
    },
    past: {
      title: 'Ainda sem *histórico*',
      message: 'Depois de cada consulta, ela aparece aqui para você avaliar.',
    },
  },
  findProfessional: 'Encontrar profissional',
  analysisShared: 'Análise compartilhada',
  professionalRetired: 'Não atende mais pelo Viço',
  viewProfile: 'Ver perfil',
  bookAgain: 'Agendar de novo',
  cancel: 'Cancelar',
  cancelTitle: 'Cancelar esta consulta?',
  cancelMessage: 'O horário ({{when}}) fica livre de novo, e {{name}} recebe um aviso por SMS.',
  cancelConfirm: 'Cancelar consulta',
  cancelled: 'Consulta cancelada.',
} as const;

export const review = {
  write: 'Avaliar',
  title: 'Como foi a *consulta*?',
  starsLabel: 'Sua nota',
  starsRequired: 'Escolha de 1 a 5 estrelas.',
  starNames: {
    poor: 'Ruim',
    fair: 'Regular',
    good: 'Boa',
    veryGood: 'Muito boa',
    excellent: 'Excelente',
  },
  text: 'Seu comentário (opcional)',
  textPlaceholder: 'Conte como foi o atendimento, sem dados pessoais ou de saúde.',
  attestation:
    'Ao enviar, você confirma que esteve na consulta. O profissional confirma a visita sem ver sua nota nem seu texto, e então a avaliação é publicada sem o seu nome.',
  submit: 'Enviar avaliação',
  submitted: 'Avaliação enviada. Ela aparece depois que a visita for confirmada.',
  status: {
    pending: 'Avaliação aguardando confirmação',
    published: 'Avaliação publicada',
    rejected: 'Visita não confirmada: avaliação não publicada',
  },
} as const;

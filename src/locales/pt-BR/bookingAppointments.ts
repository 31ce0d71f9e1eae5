export const form = {
  title: 'Agendar consulta',
  changeSlot: 'Trocar horário',
  fee: '{{fee}} no particular',
  name: 'Nome de quem vai à consulta',
  nameRequired: 'Informe o nome.',
  note: 'Recado (opcional)',
  notePlaceholder: 'Sobre o que você quer conversar?',
  shareAnalysis:
    'Compartilhar minha análise de {{date}} com este profissional. O acesso termina se a consulta for cancelada ou recusada.',
  privacy: 'O profissional verá seu nome, seu celular e seu recado.',
  offline: 'Você precisa de conexão para agendar. O que escreveu fica aqui.',
  confirm: 'Confirmar pedido',
  pendingTitle: 'Pedido *enviado*',
  pendingMessage: 'O horário fica reservado para você. Avisamos por SMS quando houver resposta.',
  firstRequestStands:
    'O primeiro envio já tinha chegado, com os dados abaixo. O que você mudou depois ainda não foi enviado.',
  applyChanges: 'Enviar minhas alterações',
  done: 'Concluir',
} as const;

export const approval = {
  privacy:
    'O profissional verá seu nome, sua idade e seu recado, e o nome e o celular do seu responsável no lugar do seu.',
  required:
    'Seu responsável aprova o pedido antes de ele ir para o profissional, sem ver seu recado.',
  notified: 'Seu responsável recebe um aviso deste pedido, sem ver seu recado.',
  submit: 'Pedir aprovação',
  sentTitle: 'Falta só a *aprovação*',
  sentMessage: 'Seu responsável responde em Família, no app. Avisamos você por SMS.',
  heldUntil: 'O horário fica reservado até {{when}}.',
  replaces: 'Até a aprovação, vale o horário atual: {{when}}.',
  neverSent: 'Este pedido não chegou ao profissional.',
  cancelMessage: 'O horário ({{when}}) é liberado. {{name}} não chegou a receber o pedido.',
  cancelled: 'Pedido cancelado.',
  rescheduleHint:
    'Seu responsável aprova a troca primeiro. Até lá, seu horário atual continua reservado.',
  rescheduleRequested: 'Novo horário enviado ao seu responsável: {{when}}.',
  sharingRequired: 'Para compartilhar mais, seu responsável precisa aprovar. Para parar, não.',
  sharingNotified: 'Seu responsável recebe um aviso quando você compartilha.',
  sharingAwaited: 'Aguardando seu responsável',
  sharingRequested: 'Pedido enviado ao seu responsável.',
} as const;

export const appointments = {
  title: 'Minhas consultas',
  next: 'Próxima consulta',
  period: { upcoming: 'Próximas', past: 'Anteriores' },
  status: {
    awaiting_guardian: 'Aguardando responsável',
    pending: 'Aguardando confirmação',
    confirmed: 'Confirmada',
    declined: 'Recusada',
    cancelled: 'Cancelada',
    completed: 'Concluída',
    no_show: 'Não compareceu',
  },
  empty: {
    upcoming: {
      title: 'Nada *marcado*',
      message: 'Encontre um profissional perto de você e peça um horário.',
    },
    past: {
      title: 'Ainda sem *histórico*',
      message: 'Cada consulta realizada aparece aqui para você avaliar.',
    },
  },
  findProfessional: 'Encontrar profissional',
  addToCalendar: 'Adicionar ao calendário',
  reminder: 'Lembrete por SMS na véspera',
  calendarFailed: 'Não deu para abrir o calendário.',
  professionalRetired: 'Não atende mais pelo Viço',
  bookAgain: 'Agendar de novo',
  cancel: 'Cancelar',
  cancelTitle: 'Cancelar esta consulta?',
  cancelMessage: 'A consulta ({{when}}) sai da agenda, e {{name}} recebe um aviso por SMS.',
  cancelConfirm: 'Cancelar consulta',
  cancelled: 'Consulta com {{name}} cancelada.',
} as const;

export const reschedule = {
  action: 'Remarcar',
  title: 'Remarcar consulta',
  currentSlot: 'Horário atual',
  newSlot: 'Novo horário',
  hint: 'Ao remarcar, você libera o horário atual, e o novo fica reservado até o profissional confirmar.',
  slotTaken: 'Esse horário não está mais disponível. O seu horário atual continua reservado.',
  requested: 'Você pediu um novo horário com {{name}}: {{when}}.',
} as const;

export const sharing = {
  title: 'O que compartilhar',
  message: 'Você decide o que {{name}} pode ver, e pode parar de compartilhar quando quiser.',
  share: 'Compartilhar análise',
  shared: 'Análise compartilhada',
  analysis:
    'Minha análise de pele, com tipo e tom. O acesso termina se a consulta for cancelada ou recusada.',
  context:
    'Incluir minha idade, evolução, rotina atual e sensibilidades, até 7 dias depois da consulta.',
  level: {
    none: 'Ajuda a preparar a consulta',
    analysis: 'Só a análise',
    context: 'Com idade, evolução, rotina e sensibilidades',
  },
  save: 'Salvar',
  stop: 'Parar de compartilhar',
  saved: {
    none: '{{name}} não tem acesso à sua análise.',
    analysis: '{{name}} pode ver só a sua análise.',
    context: '{{name}} pode ver sua análise e sua rotina.',
  },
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
    'Ao enviar, você confirma que esteve na consulta. O profissional também confirma, sem ver sua nota nem seu texto, e então a avaliação é publicada sem o seu nome.',
  submit: 'Enviar avaliação',
  submitted: 'Avaliação enviada. Ela aparece quando o profissional confirmar sua presença.',
  status: {
    pending: 'Avaliação aguardando confirmação',
    published: 'Avaliação publicada',
    rejected: 'Presença não confirmada: avaliação não publicada',
    removed: 'Avaliação removida por violar os termos de uso',
  },
} as const;

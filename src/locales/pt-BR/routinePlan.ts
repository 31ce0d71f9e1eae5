export const setup = {
  goals: {
    name: 'Objetivos',
    title: 'O que você mais quer *melhorar*?',
    description: 'Escolha até dois. Eles vêm primeiro na rotina, mesmo que a foto não mostre.',
    minorNote: 'Antes dos 18, só espinhas ganham um ativo próprio. O resto fica com o básico.',
    inResult: 'Apareceu na sua análise',
    limit: 'Até dois objetivos. Desmarque um para trocar.',
    skip: 'Seguir só a análise',
    none: 'Nenhum escolhido',
    option: {
      acne: 'Menos cravos e espinhas',
      spots: 'Tom mais uniforme',
      redness: 'Menos vermelhidão',
      wrinkles: 'Linhas mais suaves',
      pores: 'Poros menos visíveis',
      dehydration: 'Pele mais hidratada',
      dark_circles: 'Olheiras mais leves',
    },
  },
  pace: {
    name: 'Ritmo',
    title: 'Como você quer *começar*?',
    description: 'Dá para mudar depois.',
    essential: {
      title: 'Só o essencial',
      description:
        'Três passos de manhã e três à noite. Os ativos entram um por vez, a cada duas semanas.',
      change: 'Os ativos que você usa param hoje e, em duas semanas, começam a voltar um por vez.',
    },
    complete: {
      title: 'Rotina completa',
      description: 'Todos os passos a partir de hoje. Para quem já usa ativos.',
      change:
        'Os ativos que ainda iam entrar começam de uma vez. Se algo arder, fica mais difícil saber qual foi.',
    },
    saved: 'Ritmo atualizado.',
  },
  owned: {
    title: 'Já tem algum produto?',
    description: 'Ele entra na rotina e sai da lista de compras.',
  },
  check: {
    question: 'Você também percebe isso?',
    yes: 'Sim',
    no: 'Não',
    answer: '{{concern}}: {{answer}}',
    rejected: 'Certo. Sua rotina não terá um passo para isso.',
    goal: 'É um dos seus objetivos.',
  },
} as const;

export const plan = {
  title: 'Seu plano',
  week: 'Semana {{week}} de {{weekCount}}',
  weekTitle: '*Semana* {{week}} de {{weekCount}}',
  finished: 'Plano concluído',
  finishedTitle: 'Oito semanas *concluídas*',
  phase: {
    habit: 'Agora o que conta é criar o hábito. Ainda é cedo para ver diferença.',
    adjustment: 'A pele está se adaptando. Um leve repuxar é comum; ardência, não.',
    firstSigns: 'É quando os primeiros sinais costumam aparecer. Mantenha a constância.',
    review: 'Reta final. Logo dá para comparar com o começo.',
    finished: 'Faça uma nova análise para ver o que mudou e começar o próximo plano.',
  },
  nextAnalysis: 'Próxima análise em {{date}}',
  analysisDue: 'Já é hora de analisar de novo',
  open: 'Ver meu plano',
  expectations: 'O que esperar',
  goal: 'Objetivo',
  chooseGoals: 'Escolha seus objetivos',
  chooseGoalsMessage: 'Conte o que você mais quer melhorar, e a rotina começa por aí.',
  noConcern: 'Sem pontos de atenção, o plano é manter: limpar, hidratar e usar protetor todo dia.',
  expect: {
    acne: 'No começo ainda podem surgir espinhas novas. A melhora costuma levar de 6 a 8 semanas de uso.',
    spots: 'Manchas clareiam devagar: de 8 a 12 semanas de uso, e só com protetor todo dia.',
    redness:
      'A pele costuma ficar mais calma com 3 a 4 semanas de uso, longe de água quente e atrito.',
    wrinkles:
      'É o resultado mais lento: linhas finas levam 12 semanas de uso ou mais para suavizar.',
    pores: 'Poros não fecham, mas costumam aparecer menos com 4 a 8 semanas de uso.',
    dehydration: 'O conforto vem em poucos dias, e o aspecto costuma melhorar em 2 semanas.',
    dark_circles:
      'Espere uma melhora discreta, com 6 a 8 semanas de uso. Sono e genética pesam mais.',
  },
  firstSigns: 'Primeiros sinais por volta de {{date}}',
  firstSignsNow: 'Os primeiros sinais já podem aparecer',
  timeline: {
    start: 'Começo do plano',
    analysis: 'Nova análise',
    analysisHint: 'No mesmo lugar e com a mesma luz',
    finalAnalysis: 'Análise das oito semanas',
    started: 'Entrou na rotina',
    upcoming: 'Entra na rotina · {{frequency}}',
  },
  settings: 'Ajustes',
} as const;

export const coverage = {
  covered: 'Na sua rotina: {{products}}.',
  upcoming: '{{product}} (a partir de {{date}})',
  noStep: 'A rotina não tem um passo para isso.',
  noActive: 'A análise citou {{actives}}, que a rotina não tem.',
  reason: {
    rejected: 'Você respondeu que não percebe isso.',
    minor: 'Antes dos 18, só espinhas ganham um ativo próprio.',
    small_change:
      'A mudança foi pequena demais para mexer nos passos. Se incomodar, escolha como objetivo.',
    removed: 'Você tirou o passo que cuidava disso.',
    paused: 'O ativo que cuidava disso está em pausa porque ardeu.',
    medicine: 'Você usa um remédio na pele: pergunte a quem receitou antes de incluir ativos.',
    no_product:
      'Nenhum produto do catálogo serve para a sua pele, o seu orçamento e os outros passos.',
    strong_active: 'Ela já tem um retinoide ou um ácido, e os dois juntos irritam.',
    user_choice: 'Mantivemos os produtos que você escolheu.',
    step_limit: 'Para ficar curta e caber no orçamento, ela cuida primeiro do que mais importa.',
    unchanged: 'Mantivemos os produtos que você já usa.',
  },
  suggestion: 'Ver como incluir {{product}}',
  gapsTitle: 'Fora da rotina por enquanto',
  gapNotice: 'Nem tudo da análise entrou na rotina',
  gapNoticeMessage: '{{concerns}}: veja por quê.',
} as const;

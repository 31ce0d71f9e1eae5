export const home = {
  greeting: { morning: 'Bom dia', afternoon: 'Boa tarde', evening: 'Boa noite' },
  analyseAgain: 'Analisar de novo',
  firstAnalysis: {
    overline: 'Comece por aqui',
    title: 'Conheça a sua *pele*',
    message: 'Uma selfie, alguns segundos, e a foto nunca fica guardada.',
    action: 'Fazer minha análise',
    forProfessional: 'Veja o Viço como os pacientes veem',
    stepsTitle: 'Como funciona',
    steps: {
      analysis: {
        title: 'Análise',
        description: 'Tipo de pele, tom, textura e pontos de atenção.',
      },
      routine: { title: 'Rotina', description: 'Cuidados de manhã e à noite, no seu orçamento.' },
      progress: { title: 'Evolução', description: 'Repita quando quiser e veja o que mudou.' },
    },
  },
  latest: {
    overline: { app: 'Última análise · {{age}}', clinic: 'Análise da clínica · {{age}}' },
    today: 'hoje',
    yesterday: 'ontem',
    daysAgo: 'há {{dayCount}} dias',
    traits: 'Tom {{tone}} · {{source}}',
    mixedSources: 'Tipo: {{skinTypeSource}}\nTom {{tone}}: {{toneSource}}',
    unconfirmed: 'A confirmar: {{concerns}}',
    change: '{{metric}}: {{change}}',
    stable: 'Sem mudança clara desde a anterior',
    mainConcern: 'Em foco: {{concern}}',
    noConcern: 'Nenhum ponto de atenção',
  },
  checklist: {
    title: { am: 'Rotina da manhã', pm: 'Rotina da noite' },
    count: '{{doneCount}} de {{dueCount}}',
    dayComplete: 'Tudo feito hoje',
  },
  noRoutine: {
    title: 'Falta só a sua *rotina*',
    message: 'Montamos os passos da manhã e da noite a partir da sua análise e do seu orçamento.',
  },
} as const;

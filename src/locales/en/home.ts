import type { home as source } from '../pt-BR/home';
import type { Translation } from '../translation';

export const home: Translation<typeof source> = {
  greeting: { morning: 'Good morning', afternoon: 'Good afternoon', evening: 'Good evening' },
  analyseAgain: 'Analyse again',
  firstAnalysis: {
    overline: 'Start here',
    title: 'Get to know your *skin*',
    message: 'One selfie, a few seconds, and the photo is never kept.',
    action: 'Analyse my skin',
    forProfessional: 'See Viço as patients do',
    stepsTitle: 'How it works',
    steps: {
      analysis: { title: 'Analysis', description: 'Skin type, tone, texture and main concerns.' },
      routine: { title: 'Routine', description: 'Morning and night steps, within your budget.' },
      progress: { title: 'Progress', description: 'Repeat it any time and see what changed.' },
    },
  },
  latest: {
    overline: { app: 'Latest analysis · {{age}}', clinic: 'Clinic analysis · {{age}}' },
    today: 'today',
    yesterday: 'yesterday',
    daysAgo: '{{dayCount}} days ago',
    traits: 'Tone {{tone}} · {{source}}',
    mixedSources: 'Type: {{skinTypeSource}}\nTone {{tone}}: {{toneSource}}',
    unconfirmed: 'To confirm: {{concerns}}',
    change: '{{metric}}: {{change}}',
    stable: 'No clear change since the last one',
    mainConcern: 'In focus: {{concern}}',
    noConcern: 'No concern stands out',
  },
  checklist: {
    title: { am: 'Morning routine', pm: 'Night routine' },
    count: '{{doneCount}} of {{dueCount}}',
    dayComplete: 'All done today',
  },
  noRoutine: {
    title: 'Next, your *routine*',
    message: 'We build morning and night steps from your analysis and your budget.',
  },
};

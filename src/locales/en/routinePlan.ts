import type * as source from '../pt-BR/routinePlan';
import type { Translation } from '../translation';

export const setup: Translation<typeof source.setup> = {
  goals: {
    name: 'Goals',
    title: 'What would you most like to *improve*?',
    description:
      'Choose up to two. They come first in your routine, even if the photo misses them.',
    minorNote: 'Under 18, only breakouts get an active of their own. The basics cover the rest.',
    inResult: 'Seen in your analysis',
    limit: 'Up to two goals. Clear one to choose another.',
    skip: 'Follow the analysis alone',
    none: 'None chosen',
    option: {
      acne: 'Clearer skin',
      spots: 'Fainter dark spots',
      redness: 'Less redness',
      wrinkles: 'Softer lines',
      pores: 'Less visible pores',
      dehydration: 'Better hydration',
      dark_circles: 'Lighter dark circles',
    },
  },
  pace: {
    name: 'Pace',
    title: 'How do you want to *start*?',
    description: 'You can change this later.',
    essential: {
      title: 'Basics first',
      description:
        'Three steps in the morning and three at night. Actives join one at a time, every two weeks.',
      change: 'The actives that you use stop today, and return one at a time from two weeks on.',
    },
    complete: {
      title: 'Everything now',
      description: 'Every step from today. For skin that is already used to actives.',
      change:
        'The actives that were still to come all start at once. If one stings, it is harder to tell which.',
    },
    saved: 'Pace updated.',
  },
  owned: {
    title: 'Own a product already?',
    description: 'It joins your routine and stays off the shopping list.',
  },
  check: {
    question: 'Do you notice this too?',
    yes: 'Yes',
    no: 'No',
    answer: '{{concern}}: {{answer}}',
    rejected: 'All right. Your routine will have no step for this.',
    goal: 'This is one of your goals.',
  },
};

export const plan: Translation<typeof source.plan> = {
  title: 'Your plan',
  week: 'Week {{week}} of {{weekCount}}',
  weekTitle: '*Week* {{week}} of {{weekCount}}',
  finished: 'Plan finished',
  finishedTitle: 'Eight weeks *done*',
  phase: {
    habit: 'For now, the habit is what counts. It is too early to see a difference.',
    adjustment: 'Your skin is adjusting. Slight tightness is common; stinging is not.',
    firstSigns: 'This is when the first signs tend to show. Keep it steady.',
    review: 'The last stretch. Soon you can compare with the start.',
    finished: 'Take a new analysis to see what changed and to start the next plan.',
  },
  nextAnalysis: 'Next analysis on {{date}}',
  analysisDue: 'It is time to analyse again',
  open: 'See my plan',
  expectations: 'What to expect',
  goal: 'Goal',
  chooseGoals: 'Choose your goals',
  chooseGoalsMessage: 'Tell us what you most want to improve, and your routine starts there.',
  noConcern: 'With no concern, the plan is upkeep: cleanse, moisturise and wear sunscreen daily.',
  expect: {
    acne: 'New spots may still appear at first. Improvement usually takes 6 to 8 weeks of use.',
    spots: 'Dark spots fade slowly: 8 to 12 weeks of use, and only with daily sunscreen.',
    redness: 'Skin tends to calm down after 3 to 4 weeks of use, away from hot water and rubbing.',
    wrinkles: 'This is the slowest result: fine lines take 12 weeks of use or more to soften.',
    pores: 'Pores do not close, but they tend to show less after 4 to 8 weeks of use.',
    dehydration: 'Comfort comes within days, and the look tends to improve in 2 weeks.',
    dark_circles: 'Expect a subtle change after 6 to 8 weeks of use. Sleep and genes matter more.',
  },
  firstSigns: 'First signs around {{date}}',
  firstSignsNow: 'It has been long enough for first signs',
  timeline: {
    start: 'Start of the plan',
    analysis: 'New analysis',
    analysisHint: 'In the same place and the same light',
    finalAnalysis: 'Eight-week analysis',
    started: 'Joined your routine',
    upcoming: 'Joins your routine · {{frequency}}',
  },
  settings: 'Settings',
};

export const coverage: Translation<typeof source.coverage> = {
  covered: 'In your routine: {{products}}.',
  upcoming: '{{product}} (from {{date}})',
  noStep: 'Your routine has no step for this.',
  noActive: 'The analysis named {{actives}}, which your routine does not have.',
  reason: {
    rejected: 'You answered that you do not notice it.',
    minor: 'Under 18, only breakouts get an active of their own.',
    small_change:
      'The change was too small to alter your steps. If it bothers you, make it a goal.',
    removed: 'You removed the step that looked after it.',
    paused: 'The active for it is paused because it stung.',
    medicine: 'You use a medicine on your skin: ask your doctor before adding actives.',
    no_product: 'No product in the catalogue suits your skin, your budget and your other steps.',
    strong_active: 'It already has a retinoid or an acid, and the two together irritate.',
    user_choice: 'We kept the products that you chose.',
    step_limit: 'To stay short and within budget, it starts with what matters most.',
    unchanged: 'We kept the products that you already use.',
  },
  suggestion: 'See how to add {{product}}',
  gapsTitle: 'Not in your routine for now',
  gapNotice: 'Not all of the analysis is in your routine',
  gapNoticeMessage: '{{concerns}}: see why.',
};

import type { skinQuestions as source } from '../pt-BR/skinQuestions';
import type { Translation } from '../translation';

export const skinQuestions: Translation<typeof source> = {
  skip: 'I’m not sure',
  skipAll: 'Skip',
  skipAllLabel: 'Skip the questions',
  saving: 'Saving',
  erase: 'Erase what I answered',
  tone: {
    title: 'What is your skin *tone*?',
    description: 'Light changes colour in a photo. Go by colour and by how you react to sun.',
    options: {
      tone1: { title: 'Very fair', description: 'Always burns, never tans' },
      tone2: { title: 'Fair', description: 'Burns easily, tans a little' },
      tone3: { title: 'Medium', description: 'Sometimes burns, then tans' },
      tone4: { title: 'Light brown', description: 'Seldom burns, tans easily' },
      tone5: { title: 'Brown', description: 'Rarely burns' },
      tone6: { title: 'Deep brown', description: 'Almost never burns' },
    },
  },
  afterWashing: {
    title: 'How does it feel after *washing*?',
    description: 'About 30 minutes later, with nothing on your face.',
    options: {
      tight: { title: 'Tight', description: 'It needs moisturiser' },
      comfortable: { title: 'Comfortable', description: 'Neither tight nor shiny' },
      oily: { title: 'Already shiny', description: 'The oil is soon back' },
    },
  },
  midday: {
    title: 'And by *midday*?',
    description: 'Think of an ordinary day, without exercise.',
    options: {
      dry: { title: 'Dry or rough', description: 'Sometimes flaky' },
      comfortable: { title: 'Same as the morning', description: 'No shine, no tightness' },
      t_zone_shine: { title: 'Shiny forehead and nose', description: 'But not the cheeks' },
      full_shine: { title: 'Shiny all over', description: 'Cheeks too' },
    },
  },
  stinging: {
    title: 'Do products tend to *sting*?',
    description: 'Or leave your skin itchy or irritated.',
    options: {
      rarely: { title: 'Hardly ever', description: 'I can use most things' },
      sometimes: { title: 'Now and then', description: 'Only stronger products' },
      often: { title: 'Often', description: 'Even everyday products' },
    },
  },
  review: {
    title: 'Is this still *you*?',
    description: 'Skin changes with the seasons, so we ask again every eight weeks.',
    keep: 'Still the same',
    answer: 'Answer again',
  },
  prompt: {
    title: 'Confirm your type and tone',
    message: 'Four quick questions do better than a photo.',
  },
};

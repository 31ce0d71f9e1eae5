import type { Language } from '../common/language.js';
import type { ConcernKey } from '../common/skin-options.js';
import type { SeverityLevel } from './concerns.js';

/** The text of a level names habits only; ingredients belong in the two other fields. */
interface ConcernAdvice extends Record<SeverityLevel, string> {
  /** Safe for every user. */
  gentleIngredients: string;
  /** May name a retinoid or an exfoliating acid. */
  strongIngredients?: string;
}

/** The actives that `gentleIngredients` and `strongIngredients` name, in both languages. */
export const ADVICE_ACTIVES = {
  acne: { gentle: ['azelaic_acid'], strong: ['salicylic_acid'] },
  spots: { gentle: ['vitamin_c'] },
  redness: { gentle: ['panthenol', 'centella'] },
  wrinkles: { gentle: ['peptides', 'vitamin_c'], strong: ['retinol'] },
  pores: { gentle: ['niacinamide'], strong: ['niacinamide', 'salicylic_acid'] },
  dehydration: { gentle: ['glycerin', 'ceramides', 'hyaluronic_acid'] },
  dark_circles: { gentle: ['caffeine'] },
} as const;

export const ADVICE_TEXTS: Record<Language, Record<ConcernKey, ConcernAdvice>> = {
  'pt-BR': {
    acne: {
      mild: 'Lave o rosto duas vezes ao dia, sem esfregar.',
      moderate: 'Limpe com suavidade, prefira produtos sem óleo e não esprema.',
      high: 'Vale conversar com um dermatologista. Até lá, limpe com suavidade e não esprema.',
      gentleIngredients: 'O ácido azelaico ajuda e costuma ser bem tolerado.',
      strongIngredients: 'Ácido salicílico, duas ou três noites por semana, pode ajudar.',
    },
    spots: {
      mild: 'Protetor solar todo dia evita que fiquem mais escuras.',
      moderate: 'Use protetor solar com cor e reaplique ao longo do dia.',
      high: 'Vale mostrar a um dermatologista. Até lá, use chapéu e reaplique o protetor solar.',
      gentleIngredients: 'Vitamina C pela manhã ajuda a uniformizar o tom.',
    },
    redness: {
      mild: 'Lave com água morna ou fria e seque sem esfregar.',
      moderate: 'Evite água quente, esfoliação e produtos com fragrância.',
      high: 'Vale conversar com um dermatologista. Até lá, use poucos produtos e evite sol e calor.',
      gentleIngredients: 'Pantenol ou centella ajudam a acalmar a pele.',
    },
    wrinkles: {
      mild: 'Protetor solar todo dia é o cuidado que mais conta.',
      moderate: 'Hidrate de manhã e à noite e não pule o protetor solar.',
      high: 'Hidrate bem e use protetor solar. Se incomodarem, um dermatologista pode orientar.',
      gentleIngredients: 'Peptídeos ou vitamina C ajudam a suavizar a aparência.',
      strongIngredients: 'Retinol pode ajudar: comece com duas noites por semana.',
    },
    pores: {
      mild: 'Retire bem o protetor e a maquiagem antes de dormir.',
      moderate: 'Prefira texturas leves, em gel, e limpe o rosto de manhã e à noite.',
      high: 'Prefira texturas leves e não esprema. Um dermatologista pode indicar outras opções.',
      gentleIngredients: 'A niacinamida ajuda a equilibrar o brilho.',
      strongIngredients: 'Niacinamida ou ácido salicílico ajudam a deixá-los menos visíveis.',
    },
    dehydration: {
      mild: 'Passe o hidratante com a pele ainda úmida.',
      moderate: 'Evite água quente e hidrate de manhã e à noite.',
      high: 'Reforce o hidratante. Se a pele repuxar ou descamar, procure um dermatologista.',
      gentleIngredients: 'Procure glicerina, ceramidas ou ácido hialurônico.',
    },
    dark_circles: {
      mild: 'Sono regular e protetor solar na região ajudam.',
      moderate: 'Evite esfregar os olhos e experimente uma compressa fria pela manhã.',
      high: 'Muitas vezes são de família. Se incomodarem, um dermatologista pode orientar.',
      gentleIngredients: 'Um creme com cafeína pode suavizar a aparência.',
    },
  },
  en: {
    acne: {
      mild: 'Wash your face twice a day, without scrubbing.',
      moderate: 'Cleanse gently, choose oil-free products and don’t squeeze.',
      high: 'It is worth seeing a dermatologist. Until then, cleanse gently and don’t squeeze.',
      gentleIngredients: 'Azelaic acid helps, and is usually well tolerated.',
      strongIngredients: 'Salicylic acid, two or three nights a week, may help.',
    },
    spots: {
      mild: 'Daily sunscreen keeps them from getting darker.',
      moderate: 'Wear tinted sunscreen and reapply it through the day.',
      high: 'It is worth showing a dermatologist. Until then, wear a hat and reapply sunscreen.',
      gentleIngredients: 'Vitamin C in the morning helps even out your tone.',
    },
    redness: {
      mild: 'Wash with lukewarm or cool water and pat dry.',
      moderate: 'Avoid hot water, scrubs and scented products.',
      high: 'It is worth seeing a dermatologist. Until then, use few products and avoid sun and heat.',
      gentleIngredients: 'Panthenol or centella helps calm the skin.',
    },
    wrinkles: {
      mild: 'Daily sunscreen is the step that counts most.',
      moderate: 'Moisturise morning and night, and don’t skip sunscreen.',
      high: 'Moisturise well and wear sunscreen. If they bother you, a dermatologist can advise.',
      gentleIngredients: 'Peptides or vitamin C help soften their look.',
      strongIngredients: 'Retinol may help: start with two nights a week.',
    },
    pores: {
      mild: 'Take off sunscreen and make-up before bed.',
      moderate: 'Choose light gel textures, and cleanse morning and night.',
      high: 'Choose light textures and don’t squeeze. A dermatologist can suggest other options.',
      gentleIngredients: 'Niacinamide helps balance shine.',
      strongIngredients: 'Niacinamide or salicylic acid helps make them less visible.',
    },
    dehydration: {
      mild: 'Apply moisturiser while your skin is still damp.',
      moderate: 'Avoid hot water, and moisturise morning and night.',
      high: 'Use a richer moisturiser. If your skin feels tight or flakes, see a dermatologist.',
      gentleIngredients: 'Look for glycerin, ceramides or hyaluronic acid.',
    },
    dark_circles: {
      mild: 'Regular sleep and sunscreen around the eyes help.',
      moderate: 'Avoid rubbing your eyes, and try a cold compress in the morning.',
      high: 'They often run in families. If they bother you, a dermatologist can advise.',
      gentleIngredients: 'A cream with caffeine may soften their look.',
    },
  },
};

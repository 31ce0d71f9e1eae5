import { subDays } from 'date-fns/subDays';
import type { reviews } from '../../src/booking/reviews/reviews.tables.js';
import { SeededRandom } from '../seeded-random.js';
import type { SampleProfessional } from './sample-professionals.js';

const TEXTS_BY_STARS: Record<number, string[]> = {
  5: [
    'Explicou tudo com calma e ajustou minha rotina sem complicar.',
    'Atendimento pontual e muito atencioso. Saí com todas as dúvidas respondidas.',
    'Ouviu de verdade o que me incomodava e indicou opções que cabem no meu bolso.',
    'Primeira vez que entendi para que serve cada produto. Recomendo.',
    'Consultório acolhedor e equipe gentil. Já marquei o retorno.',
    '',
  ],
  4: [
    'Ótima consulta. Só atrasou uns quinze minutos.',
    'Orientações claras. Estacionar por perto é difícil.',
    'Gostei bastante, mas queria mais tempo para perguntas.',
  ],
  3: ['Consulta correta, porém rápida.', 'Bom atendimento, com espera longa na recepção.'],
  2: ['Esperei quase uma hora e a conversa foi apressada.'],
  1: ['Não senti que minhas perguntas foram ouvidas.'],
};
const STAR_PROFILES = [
  [5, 5, 5, 5, 5, 5, 5, 4],
  [5, 5, 5, 5, 4, 4],
  [5, 5, 5, 4, 4, 3],
  [5, 5, 4, 4, 3, 2, 1],
];

/** Published reviews that no account wrote, as after their authors deleted their accounts. */
export function createSampleReviews(professional: SampleProfessional, count: number) {
  const random = new SeededRandom(`reviews ${professional.phone}`);
  const starProfile = random.pickItem(STAR_PROFILES);
  return Array.from({ length: count }, (): typeof reviews.$inferInsert => {
    const stars = random.pickItem(starProfile);
    return {
      professionalId: professional.id,
      stars,
      text: random.pickItem(TEXTS_BY_STARS[stars] ?? []),
      status: 'published',
      createdAt: subDays(new Date(), random.getInteger(10, 400)).toISOString(),
    };
  });
}

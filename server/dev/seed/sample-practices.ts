import { joinHealthPlanKeys } from '../../src/booking/professionals/health-plans.js';
import type { Specialty } from '../../src/booking/professionals/specialties.js';
import type { SeededRandom } from '../seeded-random.js';

const STREETS = [
  'Rua das Acácias',
  'Avenida dos Ipês',
  'Rua do Jasmim',
  'Alameda das Pitangueiras',
];
const HEALTH_PLANS = ['Unimed', 'Amil', 'Bradesco Saúde', 'SulAmérica', 'Hapvida', 'Cassi', 'GEAP'];
const AREA_CODES = {
  PE: 81,
  SP: 11,
  RJ: 21,
  MG: 31,
  DF: 61,
  PR: 41,
  RS: 51,
  AM: 92,
  MT: 65,
  AC: 68,
};

const FOCUS_AREAS: Record<Specialty, string[]> = {
  dermatology: [
    'Acne',
    'Manchas',
    'Pele negra',
    'Pele sensível',
    'Cabelos e unhas',
    'Adolescentes',
  ],
  plastic_surgery: ['Cicatrizes', 'Pálpebras', 'Cirurgia reparadora'],
  allergy: ['Alergia a cosméticos', 'Testes de contato', 'Pele sensível'],
  general_medicine: ['Saúde da família', 'Check-up', 'Adolescentes'],
  aesthetics: ['Limpeza de pele', 'Peelings', 'Hidratação facial'],
};
const APPROACHES = [
  'Gosto de rotinas curtas, que caibam no dia e no bolso de cada pessoa.',
  'Reservo tempo para ouvir e explico cada passo antes de indicar qualquer produto.',
  'Atendo adultos e adolescentes, com atenção especial a quem nunca foi a um consultório.',
];

/** Fictitious practice details. One professional in eight has none, as after a minimal import. */
export function createSamplePractice(random: SeededRandom, specialty: Specialty, city: string) {
  if (random.getInteger(1, 8) === 1) return {};
  const areaCode = AREA_CODES[city.slice(-2) as keyof typeof AREA_CODES];
  const planCount = specialty === 'aesthetics' ? 0 : random.getInteger(0, 5);
  const healthPlans = random.pickItems(HEALTH_PLANS, planCount);
  const [streetNumber, room] = [random.getInteger(20, 1800), random.getInteger(101, 912)];
  return {
    streetAddress: `${random.pickItem(STREETS)}, ${streetNumber}, sala ${room}`,
    practicePhone: `+55${areaCode}2000${random.getInteger(1000, 9999)}`,
    feeCents: random.getInteger(15, 50) * 1000,
    healthPlans,
    healthPlanKeys: joinHealthPlanKeys(healthPlans),
    biography: `Atendo há ${random.getInteger(4, 25)} anos. ${random.pickItem(APPROACHES)}`,
    focusAreas: random.pickItems(FOCUS_AREAS[specialty], random.getInteger(2, 3)),
  };
}

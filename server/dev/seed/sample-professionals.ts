import { randomUUID } from 'node:crypto';
import type { NewProfessional } from '../../src/booking/professionals/professionals.tables.js';
import {
  isPhysician,
  requiresRqe,
  type Specialty,
} from '../../src/booking/professionals/specialties.js';
import type { NewSlotRow } from '../../src/booking/slots/slots.tables.js';
import { getCity } from '../../src/cities/cities.js';
import { addDaysToDate } from '../../src/common/dates/calendar-date.js';
import { toInstant, toLocalTime } from '../../src/common/dates/local-time.js';
import { SeededRandom } from '../seeded-random.js';
import { createSamplePractice } from './sample-practices.js';

export type SampleProfessional = NewProfessional & { id: string };

/** Ten cities in three time zones. */
const AREAS_BY_CITY = {
  'Recife, PE': ['Boa Viagem', 'Casa Forte', 'Derby', 'Espinheiro', 'Graças', 'Madalena'],
  'São Paulo, SP': ['Pinheiros', 'Moema', 'Perdizes', 'Tatuapé', 'Vila Mariana'],
  'Rio de Janeiro, RJ': ['Botafogo', 'Tijuca', 'Méier', 'Laranjeiras'],
  'Belo Horizonte, MG': ['Savassi', 'Lourdes', 'Funcionários'],
  'Brasília, DF': ['Asa Sul', 'Asa Norte', 'Sudoeste'],
  'Curitiba, PR': ['Batel', 'Água Verde', 'Cabral'],
  'Porto Alegre, RS': ['Moinhos de Vento', 'Menino Deus', 'Petrópolis'],
  'Manaus, AM': ['Adrianópolis', 'Flores', 'Aleixo'],
  'Cuiabá, MT': ['Goiabeiras', 'Bosque da Saúde'],
  'Rio Branco, AC': ['Bosque', 'Centro'],
};
const FEMININE_NAMES = ['Beatriz', 'Camila', 'Isadora', 'Lívia', 'Marina', 'Renata', 'Yasmin'];
const MASCULINE_NAMES = ['André', 'Caio', 'Gustavo', 'Otávio', 'Rafael', 'Tiago'];
const SURNAMES = ['Exemplo', 'Modelo', 'Amostra', 'Demo', 'Protótipo', 'Rascunho', 'Ensaio'];
const WEIGHTED_SPECIALTIES: Specialty[] = [
  ...Array<Specialty>(6).fill('dermatology'),
  'plastic_surgery',
  'allergy',
  'general_medicine',
  'aesthetics',
];
const START_MINUTES = [480, 510, 540, 570, 600, 660, 840, 870, 900, 960, 990, 1050];
const SUNDAY = 0;
const SPREAD_DEGREES = 0.08;

function createName(random: SeededRandom, specialty: Specialty): string {
  const [honorific, firstNames] =
    random.getFloat() < 0.6 ? ['Dra.', FEMININE_NAMES] : ['Dr.', MASCULINE_NAMES];
  const name = `${random.pickItem(firstNames)} ${random.pickItem(SURNAMES)}`;
  return isPhysician(specialty) ? `${honorific} ${name}` : name;
}

/** Fictitious professionals, spread evenly over the ten cities. */
export function createSampleProfessionals(count: number): SampleProfessional[] {
  const random = new SeededRandom('professionals');
  const practiceRandom = new SeededRandom('practices');
  const cities = Object.entries(AREAS_BY_CITY).map(([name, areas]) => ({
    ...getCity(name),
    areas,
  }));
  return cities.flatMap((city, cityIndex) =>
    Array.from({ length: count / cities.length }, (_, index) => {
      const serial = String(index * cities.length + cityIndex + 2).padStart(5, '0');
      const specialty = random.pickItem(WEIGHTED_SPECIALTIES);
      const council = isPhysician(specialty) ? `CRM-${city.name.slice(-2)}` : 'CRBM';
      return {
        id: randomUUID(),
        phone: `+55119910${serial}`,
        name: createName(random, specialty),
        specialty,
        registration: `${council} 0${serial}`,
        rqe: requiresRqe(specialty) ? serial : null,
        city: city.name,
        addressArea: random.pickItem(city.areas),
        lat: city.lat + (random.getFloat() - 0.5) * SPREAD_DEGREES,
        // West of the centre only, which keeps the coastal cities' pins on land.
        lng: city.lng - random.getFloat() * SPREAD_DEGREES,
        timeZone: city.timeZone,
        ...createSamplePractice(practiceRandom, specialty, city.name),
      };
    }),
  );
}

/** 30-minute slots on `dayCount` of the next 21 days, starting tomorrow at the earliest. */
export function createSampleSlots(
  professional: SampleProfessional,
  dayCount: number,
): NewSlotRow[] {
  const random = new SeededRandom(professional.phone);
  const today = toLocalTime(new Date(), professional.timeZone).localDate;
  const dates = Array.from({ length: 21 }, (_, index) => addDaysToDate(today, index + 1));
  const workingDates = dates.filter((date) => new Date(date).getUTCDay() !== SUNDAY);
  return random.pickItems(workingDates, dayCount).flatMap((date) => {
    const midnightMs = Date.parse(toInstant(date, 0, professional.timeZone));
    return random.pickItems(START_MINUTES, random.getInteger(3, 7)).map((minuteOfDay) => ({
      id: randomUUID(),
      professionalId: professional.id,
      startsAt: new Date(midnightMs + minuteOfDay * 60_000).toISOString(),
      minutes: 30,
    }));
  });
}

import { randomUUID } from 'node:crypto';
import type { INestApplication } from '@nestjs/common';
import { joinHealthPlanKeys } from '../../src/booking/professionals/health-plans.js';
import { updateRating } from '../../src/booking/reviews/reviews.queries.js';
import { reviews } from '../../src/booking/reviews/reviews.tables.js';
import { Database } from '../../src/database/database.js';
import { SeededRandom } from '../seeded-random.js';
import { TEST_LOGINS, type TestUserIds } from '../test-logins.js';
import { insertProfessionals } from './insert-professionals.js';
import {
  createSampleProfessionals,
  createSampleSlots,
  type SampleProfessional,
} from './sample-professionals.js';
import { createSampleReviews } from './sample-reviews.js';
import { seedAppointments } from './seed-appointments.js';
import { seedWorkingWeeks } from './seed-working-weeks.js';

const PROFESSIONAL_COUNT = 150;
const OWN_PROFESSIONAL_REVIEW_COUNT = 38;
const OWN_HEALTH_PLANS = ['Unimed', 'Bradesco Saúde', 'SulAmérica', 'Cassi'];
const REVIEW_COUNTS = [0, 2, 5, 8, 12, 17, 24];
const SLOT_DAY_COUNTS = [0, 4, 6, 6, 8, 8, 10, 10];

export async function seedProfessionals(app: INestApplication, userIds: TestUserIds) {
  const database = app.get(Database);
  const random = new SeededRandom('seed-professionals');
  const ownProfessional: SampleProfessional = {
    id: randomUUID(),
    phone: TEST_LOGINS.professional.phone,
    name: 'Dra. Helena Exemplo',
    specialty: 'dermatology',
    registration: 'CRM-PE 000001',
    rqe: '00001',
    city: 'Recife, PE',
    addressArea: 'Boa Vista',
    lat: -8.0575,
    lng: -34.8865,
    timeZone: 'America/Recife',
    streetAddress: 'Rua das Acácias, 210, sala 604',
    practicePhone: '+558120001234',
    feeCents: 32_000,
    healthPlans: OWN_HEALTH_PLANS,
    healthPlanKeys: joinHealthPlanKeys(OWN_HEALTH_PLANS),
    biography:
      'Atendo em Recife há 18 anos, com foco em peles que convivem com sol e umidade o ano todo. Prefiro rotinas de poucos passos e explico o porquê de cada um.',
    focusAreas: ['Acne', 'Manchas', 'Pele negra', 'Adolescentes'],
  };
  const otherProfessionals = createSampleProfessionals(PROFESSIONAL_COUNT);
  const neighbors = otherProfessionals.filter(
    ({ city, specialty, streetAddress }) =>
      city === ownProfessional.city && specialty === 'dermatology' && streetAddress,
  );
  const [colleague, otherProfessional] = neighbors as [SampleProfessional, SampleProfessional];
  const { lat, lng, addressArea } = ownProfessional;
  Object.assign(colleague, {
    lat,
    lng,
    addressArea,
    streetAddress: 'Rua das Acácias, 210, sala 302',
  });
  const slotRows = otherProfessionals.flatMap((professional) =>
    createSampleSlots(professional, random.pickItem(SLOT_DAY_COUNTS)),
  );

  function insertReviews(professional: SampleProfessional, count: number) {
    if (count === 0) return;
    database.orm.insert(reviews).values(createSampleReviews(professional, count)).run();
    updateRating(database, professional.id);
  }

  database.runTransaction(() => {
    insertProfessionals(database, [ownProfessional, ...otherProfessionals], slotRows);
    insertReviews(ownProfessional, OWN_PROFESSIONAL_REVIEW_COUNT);
    otherProfessionals.forEach((professional) =>
      insertReviews(professional, random.pickItem(REVIEW_COUNTS)),
    );
    seedAppointments(database, userIds.adultWithHistory, ownProfessional, otherProfessional);
    seedWorkingWeeks(database, ownProfessional, userIds.newAdult);
  });
}

import { randomUUID } from 'node:crypto';
import type { INestApplication } from '@nestjs/common';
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

const PROFESSIONAL_COUNT = 150;
const OWN_PROFESSIONAL_REVIEW_COUNT = 38;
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
  };
  const otherProfessionals = createSampleProfessionals(PROFESSIONAL_COUNT);
  const slotRows = [
    ...createSampleSlots(ownProfessional, 15),
    ...otherProfessionals.flatMap((professional) =>
      createSampleSlots(professional, random.pickItem(SLOT_DAY_COUNTS)),
    ),
  ];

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
    const neighbors = otherProfessionals.filter(({ city }) => city === ownProfessional.city);
    seedAppointments(
      database,
      userIds.adultWithHistory,
      ownProfessional,
      random.pickItem(neighbors),
    );
  });
}

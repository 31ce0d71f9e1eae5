import { randomUUID } from 'node:crypto';
import type { INestApplication } from '@nestjs/common';
import { updateRating } from '../../src/booking/reviews/reviews.queries.js';
import { reviews } from '../../src/booking/reviews/reviews.tables.js';
import { Database } from '../../src/database/database.js';
import { SeededRandom } from '../seeded-random.js';
import { TEST_LOGINS, type TestUserIds } from '../test-logins.js';
import { insertListings } from './insert-listings.js';
import {
  createSampleListings,
  createSampleSlots,
  type SampleListing,
} from './sample-professionals.js';
import { createSampleReviews } from './sample-reviews.js';
import { seedAppointments } from './seed-appointments.js';

const LISTING_COUNT = 150;
const OWNED_LISTING_REVIEW_COUNT = 38;
const REVIEW_COUNTS = [0, 2, 5, 8, 12, 17, 24];
const SLOT_DAY_COUNTS = [0, 4, 6, 6, 8, 8, 10, 10];

export async function seedProfessionals(app: INestApplication, userIds: TestUserIds) {
  const database = app.get(Database);
  const random = new SeededRandom('seed-professionals');
  const ownedListing: SampleListing = {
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
  const otherListings = createSampleListings(LISTING_COUNT);
  const slotRows = [
    ...createSampleSlots(ownedListing, 15),
    ...otherListings.flatMap((listing) =>
      createSampleSlots(listing, random.pickItem(SLOT_DAY_COUNTS)),
    ),
  ];

  function insertReviews(listing: SampleListing, count: number) {
    if (count === 0) return;
    database.orm.insert(reviews).values(createSampleReviews(listing, count)).run();
    updateRating(database, listing.id);
  }

  database.runTransaction(() => {
    insertListings(database, [ownedListing, ...otherListings], slotRows);
    insertReviews(ownedListing, OWNED_LISTING_REVIEW_COUNT);
    otherListings.forEach((listing) => insertReviews(listing, random.pickItem(REVIEW_COUNTS)));
    const neighbors = otherListings.filter(({ city }) => city === ownedListing.city);
    seedAppointments(database, userIds.adultWithHistory, ownedListing, random.pickItem(neighbors));
  });
}

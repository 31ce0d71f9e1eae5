import { z } from 'zod';
import { toLocalTime } from '../../common/dates/local-time.js';
import { createPageSchema } from '../../http/pagination.js';
import { localTimeSpanSchema } from '../slots/slot-time.js';
import { REVIEW_STATUSES, type ReviewRow } from './reviews.tables.js';

const MAX_TEXT_LENGTH = 1000;

/** All that the professional learns of a review until it is published. */
export const reviewStateSchema = z
  .object({
    id: z.uuid(),
    status: z.enum(REVIEW_STATUSES),
    patientVerified: z.boolean(),
    doctorVerified: z.boolean(),
  })
  .meta({ id: 'ReviewState' });
export type ReviewState = z.infer<typeof reviewStateSchema>;

/** Submitting a review confirms the appointment, so `patientVerified` is always true. */
export function toReviewState({ id, status }: Pick<ReviewRow, 'id' | 'status'>): ReviewState {
  const doctorVerified = status === 'published' || status === 'removed';
  return { id, status, patientVerified: true, doctorVerified };
}

export const reviewSchema = z
  .object({
    ...reviewStateSchema.shape,
    stars: z.int(),
    text: z.string(),
    month: z.string().meta({ example: '2027-01' }),
  })
  .meta({ id: 'Review' });
export type Review = z.infer<typeof reviewSchema>;

/** The `createdAt` of an anonymised review already holds only its local month. */
export function getReviewMonth({ appointmentId, createdAt }: ReviewRow, timeZone: string): string {
  return (appointmentId === null ? createdAt : toLocalTime(createdAt, timeZone).localDate).slice(
    0,
    7,
  );
}

/** Returns only the month in the professional's `timeZone`, because a date could identify the patient. */
export function toReview(row: ReviewRow, timeZone: string): Review {
  const { stars, text } = row;
  return { ...toReviewState(row), stars, text, month: getReviewMonth(row, timeZone) };
}

export const reviewPageSchema = createPageSchema(reviewSchema);

const pendingReviewSchema = localTimeSpanSchema
  .extend({ id: z.uuid(), appointmentId: z.uuid(), patientName: z.string() })
  .meta({ id: 'PendingReview' });
export type PendingReview = z.infer<typeof pendingReviewSchema>;

export const pendingReviewPageSchema = createPageSchema(pendingReviewSchema);

export const newReviewSchema = z
  .object({
    appointmentId: z.uuid(),
    stars: z.int().min(1).max(5),
    text: z.string().trim().max(MAX_TEXT_LENGTH).default(''),
  })
  .meta({ id: 'NewReview' });
export type NewReview = z.infer<typeof newReviewSchema>;

export const reviewDecisionSchema = z
  .object({ doctorVerified: z.boolean() })
  .meta({ id: 'ReviewDecision' });
export type ReviewDecision = z.infer<typeof reviewDecisionSchema>;

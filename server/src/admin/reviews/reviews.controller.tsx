import { Get, NotFoundException, Param, Post, Query } from '@nestjs/common';
import { z } from 'zod';
import { Database } from '../../database/database.js';
import { REVIEW_REASONS } from '../../operations/audit/audit.js';
import { ReviewRemovalService } from '../../operations/corrections/review-removal.service.js';
import type { StaffSession } from '../../operations/staff/staff-sessions.service.js';
import { createJustificationSchema } from '../http/field.schemas.js';
import { type PageResult, redirectTo } from '../http/page-result.js';
import {
  optionalIdSchema,
  pageNumberSchema,
  searchTextSchema,
  toRowRange,
} from '../http/paging.js';
import {
  EMPTY_FORM,
  type FormState,
  parseForm,
  Posted,
  type PostedForm,
} from '../http/posted-form.js';
import { StaffController } from '../http/staff-controller.decorator.js';
import { CurrentSession } from '../http/staff-request.js';
import { applyOnce } from '../submissions/submissions.js';
import { TaskRunner } from '../worker/task-runner.service.js';
import { RemoveReviewPage, REVIEWS_PATH, ReviewsPage } from './reviews.page.js';

const reviewQuerySchema = z.object({
  query: searchTextSchema,
  professionalId: optionalIdSchema,
  page: pageNumberSchema,
});

const removalSchema = createJustificationSchema(REVIEW_REASONS);

@StaffController('reviews', 'operator')
export class ReviewRemovalController {
  constructor(
    private readonly database: Database,
    private readonly reviews: ReviewRemovalService,
    private readonly tasks: TaskRunner,
  ) {}

  @Get()
  async showReviews(
    @Query({ schema: reviewQuerySchema }) { page, ...filter }: z.infer<typeof reviewQuerySchema>,
  ): Promise<PageResult> {
    const reviews = await this.tasks.run('searchPublishedReviews', filter, toRowRange(page));
    return <ReviewsPage filter={filter} pageNumber={page} {...reviews} />;
  }

  @Get(':id/remove')
  showRemovalForm(@Param('id') id: string): PageResult {
    return this.renderRemoval(id, EMPTY_FORM);
  }

  @Post(':id/remove')
  removeReview(
    @Param('id') id: string,
    @CurrentSession() { member }: StaffSession,
    @Posted() { values, submission }: PostedForm,
  ): PageResult {
    const { data, errors } = parseForm(removalSchema, values);
    if (!data) return this.renderRemoval(id, { values, errors });
    return applyOnce(this.database, submission, () => {
      const isRemoved = this.reviews.removeReview(id, data, member.id);
      return redirectTo(REVIEWS_PATH, isRemoved ? 'review_removed' : 'review_already_removed');
    });
  }

  private renderRemoval(id: string, state: FormState) {
    const found = this.reviews.findPublishedReview(id);
    if (!found) throw new NotFoundException(`No published review has the id ${id}.`);
    return <RemoveReviewPage {...found} state={state} />;
  }
}

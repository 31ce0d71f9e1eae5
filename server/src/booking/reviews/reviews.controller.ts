import { Body, Controller, Get, HttpStatus, Param, Patch, Post, Query } from '@nestjs/common';
import { z } from 'zod';
import type { AuthenticatedUser } from '../../accounts/users/authenticated-user.js';
import { CurrentUser } from '../../common/decorators/access.decorators.js';
import { type Page, type PageQuery, pageQuerySchema } from '../../http/pagination.js';
import { FailsWith, Responds } from '../../http/responses.decorators.js';
import {
  type NewReview,
  newReviewSchema,
  type PendingReview,
  pendingReviewPageSchema,
  type Review,
  type ReviewDecision,
  reviewDecisionSchema,
  reviewPageSchema,
  reviewSchema,
  type ReviewState,
  reviewStateSchema,
} from './reviews.schema.js';
import { ReviewsService } from './reviews.service.js';

@Controller()
export class ReviewsController {
  constructor(private readonly reviews: ReviewsService) {}

  @Get('professionals/:id/reviews')
  @Responds(reviewPageSchema)
  @FailsWith({ 404: ['not_found'] })
  listPublishedReviews(
    @Param('id', { schema: z.uuid() }) id: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Page<Review> {
    return this.reviews.listPublishedReviews(id, query);
  }

  @Get('me/listing/pending-reviews')
  @Responds(pendingReviewPageSchema)
  @FailsWith({ 403: ['listing_required'] })
  listPendingReviews(
    @CurrentUser() user: AuthenticatedUser,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Page<PendingReview> {
    return this.reviews.listPendingReviews(user, query);
  }

  @Post('reviews')
  @Responds(reviewSchema, HttpStatus.CREATED)
  @FailsWith({ 404: ['not_found'], 409: ['visit_not_completed', 'already_reviewed'] })
  createReview(
    @CurrentUser() user: AuthenticatedUser,
    @Body({ schema: newReviewSchema }) body: NewReview,
  ): Review {
    return this.reviews.createReview(user, body);
  }

  @Patch('reviews/:id')
  @Responds(reviewStateSchema)
  @FailsWith({ 403: ['listing_required'], 404: ['not_found'], 409: ['review_already_decided'] })
  decideReview(
    @CurrentUser() user: AuthenticatedUser,
    @Param('id', { schema: z.uuid() }) id: string,
    @Body({ schema: reviewDecisionSchema }) body: ReviewDecision,
  ): ReviewState {
    return this.reviews.decideReview(user, id, body);
  }
}

import { Module } from '@nestjs/common';
import { ReviewsController } from './reviews.controller.js';
import { ReviewsService } from './reviews.service.js';
import { ReviewsUserData } from './reviews.user-data.js';

@Module({ controllers: [ReviewsController], providers: [ReviewsService, ReviewsUserData] })
export class ReviewsModule {}

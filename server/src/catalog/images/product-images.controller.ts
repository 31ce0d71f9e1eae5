import { Controller, Get, HttpStatus, Param, Res, type StreamableFile } from '@nestjs/common';
import { ApiResponse } from '@nestjs/swagger';
import type { Response } from 'express';
import { z } from 'zod';
import { Public } from '../../common/decorators/access.decorators.js';
import { FailsWith, Responds } from '../../http/responses.decorators.js';
import {
  type ImageHosts,
  imageHostsSchema,
  ProductImagesService,
} from './product-images.service.js';

@Controller('product-images')
export class ProductImagesController {
  constructor(private readonly images: ProductImagesService) {}

  /** Public, because the privacy notice opens before sign-up. */
  @Get('hosts')
  @Public()
  @Responds(imageHostsSchema)
  getImageHosts(): ImageHosts {
    return this.images.getImageHosts();
  }

  @Get(':id')
  @Public()
  @ApiResponse({
    status: HttpStatus.OK,
    content: { 'image/webp': { schema: { type: 'string', format: 'binary' } } },
  })
  @FailsWith({ 404: ['not_found'] })
  getProductImage(
    @Param('id', { schema: z.uuid() }) id: string,
    @Res({ passthrough: true }) response: Response,
  ): StreamableFile {
    const image = this.images.getImage(id);
    response.set({
      'Cache-Control': 'public, max-age=31536000, immutable',
      'Cross-Origin-Resource-Policy': 'cross-origin',
    });
    return image;
  }
}

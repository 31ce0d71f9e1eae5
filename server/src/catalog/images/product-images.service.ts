import { Injectable, NotFoundException, StreamableFile } from '@nestjs/common';
import { z } from 'zod';
import { Database } from '../../database/database.js';
import { memoizeCatalogRead } from '../catalog-cache.js';
import { listImageOrigins } from '../catalog.queries.js';
import { findImageBytes } from './product-images.queries.js';

export const imageHostsSchema = z
  .object({
    hosts: z
      .array(z.string())
      .describe("They receive the phone's address and the images it shows."),
  })
  .meta({ id: 'ImageHosts' });

export type ImageHosts = z.infer<typeof imageHostsSchema>;

/** Cached, because the route is public and the read scans every product. */
const listImageHosts = memoizeCatalogRead((database: Database) => {
  const hosts = listImageOrigins(database).map((origin) => new URL(origin).hostname);
  return [...new Set(hosts)].sort();
}, 1);

@Injectable()
export class ProductImagesService {
  constructor(private readonly database: Database) {}

  getImage(imageId: string): StreamableFile {
    const bytes = findImageBytes(this.database, imageId);
    if (!bytes) throw new NotFoundException(`No image has the id ${imageId}.`);
    return new StreamableFile(bytes, { type: 'image/webp' });
  }

  getImageHosts(): ImageHosts {
    return { hosts: listImageHosts(this.database) };
  }
}

import { Injectable, NotFoundException, StreamableFile } from '@nestjs/common';
import { z } from 'zod';
import { Database } from '../../database/database.js';
import { getCatalogRevision, listImageOrigins } from '../catalog.queries.js';
import { findImageBytes } from './product-images.queries.js';

export const imageHostsSchema = z
  .object({
    hosts: z
      .array(z.string())
      .describe("They receive the phone's address and the images it shows."),
  })
  .meta({ id: 'ImageHosts' });

export type ImageHosts = z.infer<typeof imageHostsSchema>;

@Injectable()
export class ProductImagesService {
  /** Anyone may ask, and the answer takes a scan of the products. */
  private cachedHosts?: ImageHosts & { revision: number };

  constructor(private readonly database: Database) {}

  getImage(imageId: string): StreamableFile {
    const bytes = findImageBytes(this.database, imageId);
    if (!bytes) throw new NotFoundException(`No image has the id ${imageId}.`);
    return new StreamableFile(bytes, { type: 'image/webp' });
  }

  getImageHosts(): ImageHosts {
    const revision = getCatalogRevision(this.database);
    if (this.cachedHosts?.revision !== revision) {
      const hosts = listImageOrigins(this.database).map((origin) => new URL(origin).hostname);
      this.cachedHosts = { revision, hosts: [...new Set(hosts)].sort() };
    }
    return this.cachedHosts;
  }
}

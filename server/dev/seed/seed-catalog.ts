import type { INestApplication } from '@nestjs/common';

export async function seedCatalog(_app: INestApplication): Promise<void> {}

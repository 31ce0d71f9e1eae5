import type { INestApplication } from '@nestjs/common';

export async function seedClinicCode(_app: INestApplication): Promise<void> {}

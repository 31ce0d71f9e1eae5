import type { MapAdapter } from '@/adapters/map';

export const browserMap: MapAdapter = {};

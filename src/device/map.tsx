import type { MapAdapter } from '@/adapters/map';

export const deviceMap: MapAdapter = {};

import { DiscoveryService } from '@nestjs/core';

/** Makes `JobRunner` call a provider's method every `intervalMs` while the server runs. */
export const Job = DiscoveryService.createDecorator<{ intervalMs: number }>();

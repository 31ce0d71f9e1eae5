import { z } from 'zod';
import { PERIODS } from './rules/routine-plan.js';

export const periodSchema = z.enum(PERIODS).meta({ id: 'Period' });

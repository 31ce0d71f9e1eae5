import { z } from 'zod';
import { CONCERN_KEYS, SKIN_TYPES, TRAIT_SOURCES } from './skin-options.js';

export const skinTypeSchema = z.enum(SKIN_TYPES).meta({ id: 'SkinType' });

export const traitSourceSchema = z.enum(TRAIT_SOURCES).meta({ id: 'TraitSource' });

export const concernKeySchema = z.enum(CONCERN_KEYS).meta({ id: 'ConcernKey' });

/** A Fitzpatrick class. */
export const toneSchema = z.int().min(1).max(6);

export const scoreSchema = z.int().min(0).max(100);

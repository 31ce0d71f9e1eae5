import type { profile as source } from '../pt-BR/profile';
import type { Translation } from '../translation';

export const profile: Translation<typeof source> = {
  citySearch: {
    label: 'Search for a city',
    capitals: 'State capitals',
    empty: 'No city in Brazil has that name. Check the spelling or try a nearby city.',
  },
  errors: {
    unknown_city: 'We could not find that city. Choose one from the list.',
  },
};

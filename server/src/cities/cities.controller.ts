import { Controller, Get, Query } from '@nestjs/common';
import type { Page } from '../http/pagination.js';
import { Responds } from '../http/responses.decorators.js';
import { searchCities } from './cities.js';
import { type City, cityPageSchema, type CityQuery, cityQuerySchema } from './cities.schema.js';

@Controller('cities')
export class CitiesController {
  @Get()
  @Responds(cityPageSchema)
  searchCities(@Query({ schema: cityQuerySchema }) query: CityQuery): Page<City> {
    return searchCities(query);
  }
}

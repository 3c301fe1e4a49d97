import * as fc from 'fast-check';
import { getCityById, listCities } from '../src/index.ts';

export const PROPERTY_OPTIONS = { seed: 1, numRuns: 100 };

export const cityArbitrary = fc
  .nat({ max: listCities().length - 1 })
  .map((cityIndex) => getCityById(listCities()[cityIndex]?.id ?? Number.NaN));

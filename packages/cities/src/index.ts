export { CITY_DATA_CREDIT, formatCityLabel, type City } from './city.ts';
export { findCityById, getCityById, listCities } from './city-table.ts';
export { computeDistanceKm, roundDistanceKm } from './distance.ts';
export { searchCities } from './search.ts';
export { findCitiesWithinDistance, findCityByCoordinates } from './spatial-queries.ts';

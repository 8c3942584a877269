import { filterTimeZones } from './timeZones';

const TIME_ZONES = ['UTC', 'America/Sao_Paulo', 'Europe/Paris'];

it('lists the selected time zone first', () => {
  expect(filterTimeZones(TIME_ZONES, 'Europe/Paris', '')).toEqual([
    'Europe/Paris',
    'UTC',
    'America/Sao_Paulo',
  ]);
});

it.each(['São Paulo', ' sao-PAULO ', 'america/sao'])('finds a city from %j', (search) => {
  expect(filterTimeZones(TIME_ZONES, 'UTC', search)).toEqual(['America/Sao_Paulo']);
});

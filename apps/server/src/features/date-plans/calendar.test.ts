import { APP_NAME, SIGNED_URL_LIFETIME_MS } from '@overlap/domain';
import ICAL from 'ical.js';
import { createConfirmedDate, type DatePlanFixture } from '../../../test/features/date-plans.ts';
import { setUpTestServer } from '../../../test/test-server.ts';

const server = await setUpTestServer();

async function getCalendarUrl({ member, path }: DatePlanFixture) {
  return (await member.get(`${path}/calendar-link`)).json().url;
}

async function downloadEvent(fixture: DatePlanFixture) {
  const response = await server.anonymous.get(await getCalendarUrl(fixture));
  const [component] = ICAL.Component.fromString(response.body).getAllSubcomponents('vevent');
  return new ICAL.Event(component);
}

test('the event starts at the chosen slot and lasts 2 hours across a daylight saving change', async () => {
  server.clock.setTime(new Date('2040-03-10T00:00:00Z'));
  const fixture = await createConfirmedDate(server, { slots: ['2040-03-11T01:30:00-08:00'] });

  const event = await downloadEvent(fixture);

  expect([event.startDate.toJSDate(), event.endDate.toJSDate()]).toEqual([
    new Date('2040-03-11T01:30:00-08:00'),
    new Date('2040-03-11T04:30:00-07:00'),
  ]);
});

test('commas, semicolons, backslashes and emoji survive escaping and line folding', async () => {
  const title = `Tea, cake; a \\ walk ${'👩🏽‍🚀🍰'.repeat(10)}`;
  const place = 'Café "Zoë", Pier 3; gate: B 🚪';
  const pin = { latitude: 37.8, longitude: -122.25 };

  const event = await downloadEvent(await createConfirmedDate(server, { title, place, pin }));

  expect([event.summary, event.location]).toEqual([title, place]);
});

test('a line break in the title cannot start a property', async () => {
  const fixture = await createConfirmedDate(server, { title: 'Tea\r\nDESCRIPTION:cake' });

  const event = await downloadEvent(fixture);

  expect([event.summary, event.description]).toEqual(['Tea DESCRIPTION:cake', null]);
});

test('the event has the coordinates of the pin', async () => {
  const pin = { latitude: 37.8, longitude: -122.25 };

  const event = await downloadEvent(await createConfirmedDate(server, { pin }));

  expect(event.component.getFirstPropertyValue('geo')).toEqual([37.8, -122.25]);
});

test('the file has the calendar media type', async () => {
  const url = await getCalendarUrl(await createConfirmedDate(server));

  const response = await server.anonymous.get(url);

  expect(response.headers['content-type']).toBe('text/calendar; charset=utf-8');
});

test('the file names neither member nor the app', async () => {
  const url = await getCalendarUrl(await createConfirmedDate(server));

  const response = await server.anonymous.get(url);

  expect(response.body).not.toMatch(new RegExp(`Ana|Ben|${APP_NAME}`));
});

test('the link expires', async () => {
  const url = await getCalendarUrl(await createConfirmedDate(server));
  server.clock.advanceTime(SIGNED_URL_LIFETIME_MS);

  expect((await server.anonymous.get(url)).statusCode).toBe(403);
});

test('the link of a cancelled date is refused', async () => {
  const fixture = await createConfirmedDate(server);
  const url = await getCalendarUrl(fixture);
  await fixture.partner.post(`${fixture.path}/cancel`);

  expect((await server.anonymous.get(url)).json().code).toBe('date_plan_not_upcoming');
});

test('a block revokes the link at once', async () => {
  const fixture = await createConfirmedDate(server);
  const url = await getCalendarUrl(fixture);
  await fixture.partner.post('/v1/blocks', { userId: fixture.member.id });

  expect((await server.anonymous.get(url)).statusCode).toBe(404);
});

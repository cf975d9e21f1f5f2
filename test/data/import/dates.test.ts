import { getLocalDate } from '@/domain/dates';

import { createSheet, getLinesByReason, importText } from './importHelpers';

function importDates(dates, choices) {
  return importText(createSheet(...dates.map(date => `"${date}",Squat,100,5`)), choices);
}

test.each([
  '2024-10-25',
  '2024/10/25',
  '20241025',
  '2024-10-25T23:59:59',
  '2024年10月25日',
  '25.10.2024',
  '25/10/24',
  '10/25/2024 11:55 PM',
  '25 Oct 2024, 18:43',
  'Oct 25, 2024, 1:01\u202fPM',
  'Friday, October 25th, 2024',
  '25-Oct-24',
  '25. Okt. 2024',
  '25 Out 2024, 07:34',
  '25 de oct. de 2024, 6:05 p. m.',
  '45590',
  '45590.75',
])('reads %s', async text => {
  expect((await importDates([text])).diary.workoutDates).toEqual(['2024-10-25']);
});

test.each([
  'Jan Fev Mar Abr Mai Jun Jul Ago Set Out Nov Dez',
  'ene feb mar abr may jun jul ago sep oct nov dic',
  'janv. févr. mars avr. mai juin juil. août sept. oct. nov. déc.',
])('reads the months %s', async names => {
  const dates = names.split(' ').map((name, index) => `${index + 1} ${name} 2024`);
  const numbers = dates.map((_, index) => String(index + 1).padStart(2, '0'));
  const { diary } = await importDates(dates);
  expect(diary.workoutDates).toEqual(numbers.map(number => `2024-${number}-${number}`));
});

test.each([
  ['2024-03-14T23:30:00.000Z', '2024-03-14T23:30Z'],
  ['2024-03-14 23:30:00 -1100', '2024-03-15T10:30Z'],
  ['2024-03-14T00:30:00+13:00', '2024-03-13T11:30Z'],
])('%s becomes the local day', async (text, instant) => {
  const { diary } = await importDates([text]);
  expect(diary.workoutDates).toEqual([getLocalDate(Date.parse(instant))]);
});

test.each(['2024-02-30', '13/13/2024', '14 March', 'yesterday', ''])('skips "%s"', async text => {
  expect(getLinesByReason((await importDates([text])).plan.skipped)).toEqual({ invalidDate: [2] });
});

test('skips tomorrow and keeps today', async () => {
  const { plan } = await importDates(['2025-06-15', '2025-06-16']);
  expect(getLinesByReason(plan.skipped)).toEqual({ futureDate: [3] });
});

test.each([[['03/04/2024']], [['03/04/2024', '13/04/2024', '04/14/2024']]])(
  'asks for the date order of %j',
  async dates => {
    expect((await importDates(dates)).parsedExport).toMatchObject({
      questions: ['dateOrder'],
      ambiguousDate: { text: '03/04/2024', dayFirst: '2024-04-03', monthFirst: '2024-03-04' },
    });
  },
);

test('follows the chosen date order', async () => {
  const { diary } = await importDates(['03/04/2024'], { dateOrder: 'monthFirst' });
  expect(diary.workoutDates).toEqual(['2024-03-04']);
});

test('one unambiguous date settles the order of the file', async () => {
  const { diary, parsedExport } = await importDates(['03/04/2024', '03/14/2024']);
  expect(parsedExport.questions).toEqual([]);
  expect(diary.workoutDates).toEqual(['2024-03-04', '2024-03-14']);
});

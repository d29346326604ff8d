import { pressText, resumeApp } from '../support/renderApp';
import { createUsagePhone, getTime, listTexts, NOTES, openScreenTime } from '../support/usage';

test('using an app for 2 minutes lists a session with its start, end and duration', async () => {
  const phone = createUsagePhone();
  await openScreenTime(phone);

  await resumeApp(phone, () => {
    phone.usage.recordActivity(NOTES, getTime(10, 20, 1), getTime(10, 20, 3));
    jest.setSystemTime(getTime(10, 20, 4));
  });
  await pressText('Field Notes');

  expect(listTexts('session-row')).toEqual([['20:01 – 20:03', '2m 00s']]);
});

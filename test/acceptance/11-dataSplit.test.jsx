import { pressRole, resumeApp } from '../support/renderApp';
import { BROWSER, createUsagePhone, listTexts, openDataUsage } from '../support/usage';

test('a download over Wi-Fi raises the bytes of the browser in the Wi-Fi list only', async () => {
  const phone = createUsagePhone();
  const { recordTraffic } = phone.usage;
  recordTraffic({ owner: BROWSER, network: 'wifi', rxBytes: 9e6, txBytes: 1e6 });
  recordTraffic({ owner: BROWSER, network: 'mobile', rxBytes: 3e6 });
  await openDataUsage(phone);
  await pressRole('radio', 'Wi-Fi');
  expect(listTexts('data-usage-row')).toEqual([
    ['Drift Browser', '10 MB', 'Received 9 MB · Sent 1 MB'],
  ]);

  await resumeApp(phone, () => recordTraffic({ owner: BROWSER, network: 'wifi', rxBytes: 250e6 }));

  expect(listTexts('data-usage-row')).toEqual([
    ['Drift Browser', '260 MB', 'Received 259 MB · Sent 1 MB'],
  ]);
  await pressRole('radio', 'Mobile');
  expect(listTexts('data-usage-row')).toEqual([
    ['Drift Browser', '3 MB', 'Received 3 MB · Sent 0 B'],
  ]);
});

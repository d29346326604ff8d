import { screen } from '@testing-library/react-native';
import { openDeviceInfo } from '../../support/openDeviceInfo';
import { createPhone, pressButton, typeText } from '../../support/renderApp';

async function shareReport(phone) {
  await pressButton('Share report');
  return phone.transfers.shareSheet.textShares[0].text;
}

test('the report has all nine sections, also during a search', async () => {
  const phone = createPhone();
  await openDeviceInfo(phone);
  await typeText('Search device info', 'volt');

  const report = await shareReport(phone);

  expect(report.match(/^== .+ ==$/gm)).toHaveLength(9);
  expect(report).toContain('Build ID: BP3A.261105.004');
});

test('the report has no serial number or device ID, even when a source supplies one', async () => {
  const phone = createPhone();
  Object.assign(phone.hardware.state.build, { serialNumber: 'R58M12AB', androidId: '9774d56d' });
  await openDeviceInfo(phone);

  expect(await shareReport(phone)).not.toMatch(/R58M12AB|9774d56d|serial|IMEI/i);
});

test('a share sheet that fails to open is reported', async () => {
  const phone = createPhone();
  phone.transfers.shareSheet.isFailing = true;
  await openDeviceInfo(phone);

  await pressButton('Share report');

  expect(screen.getByText('Couldn’t share the report. Try again.')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { parse } from 'papaparse';
import { createPhone, pressButton, renderApp, typeText } from '../../support/renderApp';

const APPS = [{ label: 'Café "Rojo", Ltd' }, { label: '=Café' }, { label: 'Reel' }];

function readSharedRows(phone) {
  const [file] = phone.transfers.shareSheet.fileShares[0].files;
  return parse(Buffer.from(file.bytes).toString('utf8'), { header: true }).data;
}

test('the export shares one CSV file', async () => {
  const phone = createPhone(APPS);
  await renderApp(phone);

  await pressButton('Export list as CSV');

  expect(phone.transfers.shareSheet.fileShares).toMatchObject([
    {
      mimeType: 'text/csv',
      files: [{ name: expect.stringMatching(/^kitscope-apps-[\d-]+\.csv$/) }],
    },
  ]);
});

test('the export holds the filtered list, with labels as text', async () => {
  const phone = createPhone(APPS);
  await renderApp(phone);
  await typeText('Search apps', 'cafe');

  await pressButton('Export list as CSV');

  expect(readSharedRows(phone).map(row => row.Name)).toEqual(["'=Café", 'Café "Rojo", Ltd']);
});

test('a double tap exports once', async () => {
  const phone = createPhone(APPS);
  await renderApp(phone);

  await pressButton('Export list as CSV');
  await pressButton('Export list as CSV');

  expect(phone.transfers.shareSheet.fileShares).toHaveLength(1);
});

test('a failed export is reported', async () => {
  const phone = createPhone(APPS);
  phone.transfers.shareSheet.isFailing = true;
  await renderApp(phone);

  await pressButton('Export list as CSV');

  expect(screen.getByText(/Couldn’t export the list/)).toBeOnTheScreen();
});

import { strFromU8 } from 'fflate';
import { createFakePhone } from '../../../dev/standIns/createFakePhone';
import { shareTextFile } from '../../../src/modules/sharing/shareTextFile';
import { getTransferContext } from '../../../src/store/transferContext';
import { listCacheCopies } from '../../support/phoneFiles';

const FILE = { fileName: 'apps.csv', mimeType: 'text/csv', text: 'Café' };

test('the file is in use while the share sheet is open', async () => {
  const phone = createFakePhone();
  const context = getTransferContext(phone.createServices());
  const sheetOpening = new Promise(phone.systemUi.appLifecycle.subscribe);
  void shareTextFile(context, FILE);
  await sheetOpening;

  await context.transferCache.clearCache();

  expect(listCacheCopies(phone).map(path => strFromU8(phone.files.readFile(path)))).toEqual([
    'Café',
  ]);
});

test('a failed write rejects and leaves no partial file', async () => {
  const phone = createFakePhone();
  phone.files.volume.setFreeSpace(2);

  const sharing = shareTextFile(getTransferContext(phone.createServices()), FILE);

  await expect(sharing).rejects.toMatchObject({ code: 'noSpace' });
  expect(listCacheCopies(phone)).toEqual([]);
});

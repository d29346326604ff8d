import { fireEvent, screen } from '@testing-library/react-native';
import { strFromU8, unzipSync } from 'fflate';
import { createSampleApp } from '../../../dev/sampleData/createSampleApp';
import { listCacheCopies, listSharedNames, readInstalledApks } from '../../support/phoneFiles';
import {
  advanceTime,
  applyChange,
  chooseSystemOption,
  createPhone,
  flushUpdates,
  pressRole,
  renderApp,
  selectRows,
} from '../../support/renderApp';
import {
  ATLAS,
  NOTES,
  pressBackInSheet,
  pressSheetButton,
  slowDownStorage,
  startSharing,
} from '../../support/transfers';

const KITSCOPE = { label: 'Kitscope', packageName: 'app.kitscope' };

async function openReview(apps, setUp = () => {}) {
  const phone = createPhone([...apps, KITSCOPE]);
  setUp(phone);
  await renderApp(phone);
  await startSharing(apps.map(app => app.label));
  return phone;
}

describe('the review', () => {
  test('shows the total, also in bytes, before any copy', async () => {
    const phone = await openReview([{ ...NOTES, sizeBytes: 12_840_001 }, ATLAS]);

    expect(screen.getByText('12.9 MB · 12,852,001 bytes')).toBeOnTheScreen();
    expect(listCacheCopies(phone)).toEqual([]);
  });

  test.each([
    [2_000_000_000, 0],
    [2_000_000_001, 2],
  ])('for %d bytes has %d warnings, with the selection bar’s', async (sizeBytes, warningCount) => {
    await openReview([{ ...NOTES, sizeBytes }]);

    expect(screen.queryAllByText(/^Over 2 GB/, { includeHiddenElements: true })).toHaveLength(
      warningCount,
    );
  });

  test('names an unreadable app and leaves it out', async () => {
    const phone = await openReview([NOTES, { label: 'Vendor Tool', isReadable: false }]);
    expect(screen.getByText('Vendor Tool: Protected by Android')).toBeOnTheScreen();

    await pressSheetButton('Share');

    expect(listSharedNames(phone)).toEqual(['Field Notes 2.3.9.apk']);
  });

  test('does not offer Kitscope for single APKs', async () => {
    await openReview([NOTES]);

    expect(screen.queryByText('Send Kitscope too')).toBeNull();
  });

  test('does not offer a Kitscope that is itself a bundle', async () => {
    await openReview([ATLAS], ({ packages }) =>
      packages.installApp(createSampleApp({ ...KITSCOPE, splitCount: 1 })),
    );

    expect(screen.getByText(/needs Kitscope to install it/)).toBeOnTheScreen();
    expect(screen.queryByText('Send Kitscope too')).toBeNull();
  });

  test.each([
    ['Share', ['Atlas Maps 11.4.apks', 'Kitscope 1.0.0.apk']],
    ['Send by Bluetooth', ['Atlas Maps 11.4.zip', 'Kitscope 1.0.0.zip']],
  ])('adds Kitscope to a bundle on request, for "%s"', async (button, expectedNames) => {
    const phone = await openReview([ATLAS]);
    expect(screen.getByRole('switch', { name: /Send Kitscope too/ })).not.toBeChecked();

    await pressRole('switch', /Send Kitscope too/);
    await pressSheetButton(button);

    expect(listSharedNames(phone)).toEqual(expectedNames);
  });
});

describe('the shared files', () => {
  test('a single APK is sent byte for byte under the APK type', async () => {
    const phone = await openReview([NOTES]);

    await pressSheetButton('Share');

    const [{ mimeType, files }] = phone.transfers.shareSheet.fileShares;
    expect(mimeType).toBe('application/vnd.android.package-archive');
    expect(files.map(file => file.bytes)).toEqual(
      readInstalledApks(phone, 'com.example.fieldnotes'),
    );
  });

  test('a split app is one archive in SAI’s layout', async () => {
    const phone = await openReview([ATLAS]);

    await pressSheetButton('Share');

    const entries = unzipSync(phone.transfers.shareSheet.fileShares[0].files[0].bytes);
    expect(Object.keys(entries)).toEqual([
      'base.apk',
      'split_config.arm64_v8a.apk',
      'split_config.en.apk',
      'icon.png',
      'meta.sai_v1.json',
      'meta.sai_v2.json',
    ]);
    expect(JSON.parse(strFromU8(entries['meta.sai_v2.json']))).toMatchObject({
      meta_version: 2,
      package: 'com.example.atlasmaps',
      label: 'Atlas Maps',
      version_code: 114,
      version_name: '11.4',
      split_apk: true,
      backup_components: [{ type: 'apk_files', size: 12_000 }],
    });
  });

  test('an app that was updated during the review is sent in its new version', async () => {
    const phone = await openReview([NOTES]);
    await applyChange(() =>
      phone.packages.installApp(
        createSampleApp({ ...NOTES, versionName: '2.4', versionCode: 240 }),
      ),
    );

    await pressSheetButton('Share');

    expect(listSharedNames(phone)).toEqual(['Field Notes 2.4.apk']);
  });

  test('the selection ends after the system share sheet', async () => {
    const phone = await openReview([NOTES]);

    await pressSheetButton('Share');
    await chooseSystemOption(phone, 'Send');

    expect(screen.queryByTestId('selection-bar')).toBeNull();
    expect(listCacheCopies(phone)).toHaveLength(1);
  });

  test('the share sheet waits until the app is in the foreground', async () => {
    const phone = await openReview([NOTES], slowDownStorage);
    await pressSheetButton('Share');
    await applyChange(phone.systemUi.leaveApp);
    await advanceTime(5000);
    expect(listSharedNames(phone)).toEqual([]);

    await applyChange(phone.systemUi.returnToApp);

    expect(listSharedNames(phone)).toEqual(['Field Notes 2.3.9.apk']);
  });
});

describe('interruptions', () => {
  test('progress follows the bytes within one file', async () => {
    await openReview([NOTES], slowDownStorage);

    await pressSheetButton('Share');
    await advanceTime(2000);

    const percentage = screen.getByRole('progressbar').props['aria-valuenow'];
    expect(percentage).toBeGreaterThan(40);
    expect(percentage).toBeLessThan(60);
  });

  test.each([
    ['Cancel', () => pressSheetButton('Cancel')],
    ['Back', pressBackInSheet],
  ])('%s returns at once, and the file in progress is deleted', async (_, cancelCopy) => {
    const phone = await openReview([NOTES, ATLAS], slowDownStorage);
    await pressSheetButton('Share');

    await cancelCopy();
    expect(screen.queryByText('Preparing to share')).toBeNull();
    expect(listCacheCopies(phone)).toHaveLength(1);
    await advanceTime(4000);

    expect(listCacheCopies(phone)).toEqual([]);
    expect(listSharedNames(phone)).toEqual([]);
    expect(screen.getByText('2 selected')).toBeOnTheScreen();
  });

  test('a new share waits for the copy of a cancelled one', async () => {
    const phone = await openReview([NOTES], slowDownStorage);
    await pressSheetButton('Share');
    await pressSheetButton('Cancel');

    await pressSheetButton('Share');
    await pressSheetButton('Share');
    expect(screen.getByText('Getting ready…')).toBeOnTheScreen();
    await advanceTime(8000);

    expect(listSharedNames(phone)).toEqual(['Field Notes 2.3.9.apk']);
  });

  test('the second tap of a double tap does not skip the review', async () => {
    const phone = createPhone([NOTES]);
    await renderApp(phone);
    await selectRows(['Field Notes']);
    const shareButton = screen.getByRole('button', { name: 'Share' });

    fireEvent.press(shareButton);
    fireEvent.press(shareButton);
    await flushUpdates();
    fireEvent.press(screen.getByRole('button', { name: 'Send by Bluetooth' }));
    await flushUpdates();

    expect(screen.getAllByText('Share 1 app')).toHaveLength(1);
    expect(listSharedNames(phone)).toEqual([]);
  });

  test('an app that is removed during its copy is reported, and the others are sent', async () => {
    const phone = await openReview([NOTES, ATLAS], slowDownStorage);
    await pressSheetButton('Share');

    await applyChange(() => phone.packages.uninstallApp('com.example.fieldnotes'));
    await advanceTime(10_000);
    expect(screen.getByText('App no longer installed')).toBeOnTheScreen();
    await pressSheetButton('Share 1 app');

    expect(listSharedNames(phone)).toEqual(['Atlas Maps 11.4.apks']);
    expect(listCacheCopies(phone)).toHaveLength(1);
  });

  test('low space is refused before any copy, with the missing amount', async () => {
    const phone = await openReview([{ ...NOTES, sizeBytes: 100_000_000 }]);
    phone.files.volume.setFreeSpace(60_000_000);

    await pressSheetButton('Share');

    expect(screen.getByText('Free up 50 MB and try again.')).toBeOnTheScreen();
    expect(listCacheCopies(phone)).toEqual([]);
  });

  test('a share sheet that fails is reported and leaves no copy', async () => {
    const phone = await openReview([NOTES]);
    phone.transfers.shareSheet.isFailing = true;

    await pressSheetButton('Share');

    expect(screen.getByText('Couldn’t open sharing')).toBeOnTheScreen();
    expect(listCacheCopies(phone)).toEqual([]);
  });
});

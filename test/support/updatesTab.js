import { screen, within } from '@testing-library/react-native';
import { createPhone, openTab, pressButton, pressText, renderApp } from './renderApp';

export const NOTES_APP = {
  label: 'Field Notes',
  packageName: 'com.example.notes',
  versionName: '2.3.9',
  storeEntry: { version: '2.4.1' },
};

/** Like `createPhone`; an app's `storeEntry` option is its listing in the fake store. */
export function createPhoneWithListings(appOptions) {
  const phone = createPhone(appOptions.map(({ storeEntry: _storeEntry, ...options }) => options));
  for (const { packageName, label } of phone.packages.listApps()) {
    const storeEntry = appOptions.find(options => options.label === label)?.storeEntry;
    if (storeEntry) {
      phone.store.entries.set(packageName, storeEntry);
    }
  }
  return phone;
}

/** The options of "App 1" to "App `appCount`", each at version 1.0.0. */
export function createAppOptions(appCount, getStoreEntry) {
  return Array.from({ length: appCount }, (_, index) => ({
    label: `App ${index + 1}`,
    storeEntry: getStoreEntry(index),
  }));
}

export async function renderUpdatesTab(phone) {
  await renderApp(phone);
  await openTab('Updates');
}

/** Renders a phone with `appOptions`, opens Updates and taps "Check all". */
export async function renderCheckedApps(appOptions) {
  const phone = createPhoneWithListings(appOptions);
  await renderUpdatesTab(phone);
  await pressButton('Check all');
  return phone;
}

export async function chooseMenuItem(label, itemTitle) {
  await pressButton(`More options for ${label}`);
  await pressText(itemTitle);
}

export const getRow = group => within(screen.getByTestId(`update-row-${group}`));

export const queryGroupHeader = name => screen.queryByRole('button', { name });

import { screen, within } from '@testing-library/react-native';
import { createPhone, openTab, pressText, renderApp } from './renderApp';

export const NOTES = 'com.example.fieldnotes';
export const BROWSER = 'com.example.driftbrowser';

/** A local time in January 2027. Today is Sunday the 10th. */
export function getTime(day, hour = 0, minute = 0) {
  return new Date(2027, 0, day, hour, minute).getTime();
}

/** A phone at 20:00 today with two apps, and with events that reach back before the week. */
export function createUsagePhone() {
  jest.setSystemTime(getTime(10, 20));
  const phone = createPhone([{ label: 'Field Notes' }, { label: 'Drift Browser' }]);
  phone.usage.recordScreenOff(getTime(3, 12));
  return phone;
}

export async function openDashboard(phone) {
  await renderApp(phone);
  await openTab('Dashboard');
}

export async function openScreenTime(phone) {
  await openDashboard(phone);
  await pressText('Screen time today');
}

export async function openDataUsage(phone) {
  await openDashboard(phone);
  await pressText('Data today');
}

/** The visible lines of text of each element with `testId`. */
export function listTexts(testId) {
  return screen.queryAllByTestId(testId).map(element =>
    within(element)
      .getAllByText(/\w/)
      .map(text => text.children.join('')),
  );
}

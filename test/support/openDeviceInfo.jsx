import { screen, within } from '@testing-library/react-native';
import { openTab, pressElement, renderApp } from './renderApp';

export async function openDashboard(phone) {
  await renderApp(phone);
  await openTab('Dashboard');
}

/** Opens Device Info through the Dashboard card of `section`. */
export async function openDeviceInfo(phone, section = 'system') {
  await openDashboard(phone);
  await pressElement(screen.getByTestId(`card-${section}`));
}

export function getCard(section) {
  return within(screen.getByTestId(`card-${section}`));
}

export function getSection(section) {
  return within(screen.getByTestId(`section-${section}`));
}

/** The values of the rows of `section` that are labelled `label`. */
export function getRowValues(section, label) {
  const texts = getSection(section)
    .getAllByText(/./)
    .map(element => element.props.children);
  return texts.filter((_, index) => texts[index - 1] === label);
}

export function getRowValue(section, label) {
  return getRowValues(section, label)[0];
}

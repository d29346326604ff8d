import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { DEVICE_SECTIONS } from '../../../src/modules/device/deviceSections';
import { openDeviceInfo } from '../../support/openDeviceInfo';
import { createPhone, flushUpdates, pressRole } from '../../support/renderApp';

const SECTION_HEIGHT = 100;

async function setSectionHeights(sections, height) {
  for (const section of sections) {
    const event = { nativeEvent: { layout: { height } } };
    fireEvent(screen.getByTestId(`section-${section}`), 'layout', event);
  }
  await flushUpdates();
}

async function openMeasuredReport(section, phone = createPhone()) {
  await openDeviceInfo(phone, section);
  await setSectionHeights(DEVICE_SECTIONS, SECTION_HEIGHT);
}

function reportScroll(y) {
  fireEvent.scroll(screen.getByTestId('device-report'), { nativeEvent: { contentOffset: { y } } });
}

function dragTo(y) {
  fireEvent(screen.getByTestId('device-report'), 'scrollBeginDrag');
  reportScroll(y);
}

/** The last vertical offset that a scroll view was sent to. */
function getRequestedOffset() {
  return ScrollView.prototype.scrollTo.mock.calls.findLast(([options]) => 'y' in options)[0].y;
}

test('a chip scrolls to its section', async () => {
  await openMeasuredReport('system');

  await pressRole('radio', 'Memory');

  expect(getRequestedOffset()).toBe(3 * SECTION_HEIGHT);
});

test('the chips follow the scroll position', async () => {
  await openMeasuredReport('system');

  dragTo(2.5 * SECTION_HEIGHT);

  expect(screen.getByRole('radio', { name: 'GPU' })).toBeChecked();
});

test('the opened section stays at the top when a section above it grows', async () => {
  await openMeasuredReport('battery');

  await setSectionHeights(['gpu'], 3 * SECTION_HEIGHT);

  expect(getRequestedOffset()).toBe(8 * SECTION_HEIGHT);
});

test('a scroll event that loading causes does not change the section', async () => {
  const phone = createPhone();
  phone.monitor.stalledMethods.add('getGpuInfo');
  await openMeasuredReport('battery', phone);

  reportScroll(SECTION_HEIGHT);

  expect(screen.getByRole('radio', { name: 'Battery' })).toBeChecked();
});

test('a section that grows does not undo a scroll by the user', async () => {
  await openMeasuredReport('battery');
  dragTo(0);
  ScrollView.prototype.scrollTo.mockClear();

  await setSectionHeights(['gpu'], 3 * SECTION_HEIGHT);

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});

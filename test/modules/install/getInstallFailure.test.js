import { INSTALL_FAILURES } from '../../../dev/standIns/transfers/createFakeInstaller';
import { getInstallFailure } from '../../../src/modules/install/getInstallFailure';

const createResult = (status, message) => ({
  status,
  message,
  developerVerificationFailureReason: null,
});

test.each(Object.entries(INSTALL_FAILURES))('recognises %s', (expectedCode, result) => {
  expect(getInstallFailure(result)).toBe(expectedCode);
});

test('status 0 is a success', () => {
  expect(getInstallFailure(createResult(0, 'INSTALL_SUCCEEDED'))).toBeNull();
});

test('an unknown message falls back on the status', () => {
  expect(getInstallFailure(createResult(6, 'Vendor wording'))).toBe('noSpace');
});

test('an unknown status is a general failure', () => {
  expect(getInstallFailure(createResult(99, null))).toBe('installFailed');
});

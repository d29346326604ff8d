import type { FakePhone } from '../standIns/createFakePhone';

export interface Scenario {
  /** The value of the preview's `scenario` URL parameter. */
  id: string;
  title: string;
  /** Changes the typical phone before the app starts. */
  setUp?(phone: FakePhone): void | Promise<void>;
}

import type { StoreVersionSource } from '../../src/services/StoreVersionSource';
import type { FakeSystem } from './createFakeSystem';

export function createFakeStore(_system: FakeSystem) {
  return { source: {} as StoreVersionSource };
}

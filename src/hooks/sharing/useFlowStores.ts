import { getInstallFlowStore, getTransferFlowStore } from '../../store/flowStores';
import { createStoreHook } from '../createStoreHook';

export const useTransferFlowStore = createStoreHook(getTransferFlowStore);

export const useInstallFlowStore = createStoreHook(getInstallFlowStore);

import { useServices } from '../../services/ServicesContext';
import { getTransferContext } from '../../store/transferContext';

export function useTransferContext() {
  return getTransferContext(useServices());
}

import { useServices } from '../../services/ServicesContext';
import { IconImage } from '../apps/AppIcon';

/** The icon of an app that need not be installed, from a PNG file. */
export function FileIcon({ path, size }: { path: string | null; size?: number }) {
  const { fileSystem } = useServices();
  return <IconImage uri={path && fileSystem.getImageUri(path)} size={size} />;
}

import type { dashboard as english } from '../en/dashboard';

export const dashboard: typeof english = {
  title: 'Panel',
  memory: 'RAM',
  storage: 'Espacio',
  usedOf: 'en uso de {{total}}',
  coreCount_one: '{{count, number}} núcleo',
  coreCount_other: '{{count, number}} núcleos',
  androidVersion: 'Android {{version}}',
  failed: 'Android no respondió',
  cameras: {
    count_one: '{{count, number}} cámara',
    count_other: '{{count, number}} cámaras',
    back: '{{resolutions}} detrás',
    front: '{{resolutions}} delante',
    external: '{{resolutions}} externa',
    note: 'Resolución para las apps',
  },
};

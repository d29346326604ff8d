import type { unusedApps as english } from '../en/unusedApps';

export const unusedApps: typeof english = {
  title: 'Apps sin usar',
  subtitle: 'Primero las más grandes',
  period: 'Sin usar durante',
  dayCount: '{{days}} días',
  summary_one: '{{count, number}} app sin usar en {{days}} días',
  summary_other: '{{count, number}} apps sin usar en {{days}} días',
  spaceCaption: 'Espacio que podrías liberar',
  cardHint: 'Encuentra las apps que solo ocupan espacio',
  none: 'Ninguna app lleva {{days}} días sin usarse',
  lastOpened: 'Último uso: {{time}}',
  noRecord: 'Sin uso registrado',
  emptyTitle: 'No hay apps olvidadas',
  failedTitle: 'No se pudo leer el uso de las apps',
  failedMessage: 'Android no respondió cuando Kitscope preguntó cuándo se usó cada app.',
  appBytes: 'App',
  dataBytes: 'Datos',
  cacheBytes: 'Caché',
  uninstallHint:
    'Se desinstala en la página de Android de esta app. Eso borra sus datos, y una copia solo guarda la app.',
  backUpAndUninstall: 'Copiar y luego desinstalar',
  uninstall: 'Desinstalar',
  details: 'Detalles',
};

import type { backups as english } from '../en/backups';

export const backups: typeof english = {
  title: 'Copias',
  // The zero-width space lets large text wrap after the slash.
  directory: 'Documents/\u200bKitscope',
  search: 'Buscar copias',
  noResults: 'No hay copias que mostrar',
  storageUsed: 'Espacio usado',
  count_one: '{{count, number}} copia',
  count_other: '{{count, number}} copias',
  freeSpace: '{{size}} libres',
  openFiles: 'Importar o instalar',
  missingNote:
    'Este archivo se movió, se renombró o se eliminó fuera de Kitscope. Si aún lo tienes, usa Importar copias.',
  badge: {
    missing: 'No encontrada',
    corrupted: 'Dañada',
    unverified: 'Sin verificar',
    notInstalled: 'No instalada',
    installed: 'Instalada',
  },
  actions: {
    restore: 'Restaurar',
    share: 'Compartir',
    delete: 'Eliminar',
    remove: 'Quitar de la lista',
  },
  empty: {
    title: 'Aún no hay copias',
    message:
      'Haz una copia de una app para reinstalarla más tarde, incluso sin conexión. ¿Reinstalaste Kitscope? Importa tus copias anteriores.',
    goToApps: 'Ir a Apps',
  },
  failed: {
    title: 'No se pudieron comprobar tus copias',
    message: 'Android no dejó que Kitscope leyera Documents/Kitscope.',
    cachedMessage:
      'Android no dejó que Kitscope leyera la carpeta. Esta es la última lista que vio.',
  },
  replace: {
    title_one: '¿Reemplazar la copia?',
    title_other: '¿Reemplazar {{count, number}} copias?',
    message_one:
      'Ya hay una copia de esta versión. La anterior se elimina cuando la nueva está a salvo.',
    message_other:
      'Ya hay copias de estas versiones. Cada copia anterior se elimina cuando la nueva está a salvo.',
    corrupted_one: 'La copia de {{labels}} está dañada y no se puede restaurar.',
    corrupted_other: 'Estas copias están dañadas y no se pueden restaurar: {{labels}}.',
    confirm: 'Reemplazar',
    skip: 'Copiar solo las demás',
  },
  summary: {
    title_one: 'Copia guardada',
    title_other: '{{count, number}} copias guardadas',
    partialTitle: 'Copias guardadas: {{done, number}} de {{total, number}}',
    noDataNote: 'Una copia guarda la app, no sus datos. No incluye sesiones, mensajes ni ajustes.',
  },
  delete: {
    title_one: '¿Eliminar esta copia?',
    title_other: '¿Eliminar {{count, number}} copias?',
    message_one: 'La copia de {{app}} se elimina para siempre. No afecta a la app instalada.',
    message_other: 'Los archivos se eliminan para siempre. No afecta a las apps instaladas.',
    done_one: 'Copia eliminada',
    done_other: '{{count, number}} copias eliminadas',
    removed_one: 'Se quitó de la lista',
    removed_other: 'Se quitaron {{count, number}} de la lista',
    failed_one: 'Android no dejó eliminar {{count, number}} copia. Prueba con la app Archivos.',
    failed_other: 'Android no dejó eliminar {{count, number}} copias. Prueba con la app Archivos.',
  },
  import: {
    action: 'Importar copias',
    description:
      'Tras reinstalar Kitscope, elige tus archivos en Documents/Kitscope. Se quedan donde están.',
    doneTitle: 'Importación terminada',
    partialTitle: 'Importadas: {{done, number}} de {{total, number}}',
    alreadyListed: 'Ya está en tus copias',
    addedUnverified:
      'Sin verificar: este archivo se renombró, así que Kitscope no puede saber si cambió antes de importarlo.',
  },
  detail: {
    version: 'Versión {{version}}',
    downgradeNote:
      'Para volver a una versión anterior hay que desinstalar antes la app, lo que borra sus datos.',
  },
};

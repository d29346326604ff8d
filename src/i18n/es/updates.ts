import type { updates as english } from '../en/updates';

export const updates: typeof english = {
  title: 'Actualizaciones',
  lastChecked: 'Última revisión: {{time}}',
  neverChecked: 'Aún sin revisar',
  checkAll: 'Revisar todas',
  retryFailed_one: 'Reintentar {{count, number}}',
  retryFailed_other: 'Reintentar {{count, number}}',
  checkRemaining_one: 'Revisar la que falta',
  checkRemaining_other: 'Revisar las {{count, number}} que faltan',
  offline: 'Sin conexión: conéctate para buscar actualizaciones',
  summary: {
    ready: 'Todo listo',
    checking: 'Revisando',
    results: 'Resultados',
    toCheck_one: 'app por revisar',
    toCheck_other: 'apps por revisar',
    ofTotal_one: 'de {{count, number}} app',
    ofTotal_other: 'de {{count, number}} apps',
    available_one: 'actualización disponible',
    available_other: 'actualizaciones disponibles',
    failed_one: 'app no se pudo revisar',
    failed_other: 'apps no se pudieron revisar',
    checked_one: '{{done, number}} de {{count, number}} app revisada',
    checked_other: '{{done, number}} de {{count, number}} apps revisadas',
    systemExcluded_one: '{{count, number}} app del sistema sin revisar',
    systemExcluded_other: '{{count, number}} apps del sistema sin revisar',
  },
  stopped: {
    cancelled: {
      title: 'Revisión cancelada',
      message: 'Los resultados obtenidos están guardados.',
    },
    interrupted: {
      title: 'La revisión no terminó',
      message: 'Kitscope se cerró antes de acabar. Los resultados obtenidos están guardados.',
    },
    offline: {
      title: 'Se perdió la conexión',
      message: 'La revisión se detuvo. Los resultados obtenidos están guardados.',
    },
    throttled: {
      title: 'La tienda está limitando las consultas',
      message: 'Kitscope se detuvo para no alargar el bloqueo. Prueba de nuevo en una hora.',
    },
  },
  empty: {
    unchecked: {
      title: 'Descubre qué puedes actualizar',
      message:
        'Kitscope compara cada app con su página en la tienda. Solo envía los nombres de los paquetes.',
    },
    noApps: {
      title: 'No hay apps que revisar',
      message:
        'Las apps que instales aparecerán aquí. También puedes incluir las del sistema en Ajustes.',
    },
  },
  groups: {
    available: 'Con actualización',
    upToDate: 'Al día',
    unknown: 'Sin determinar',
    pending: 'Pendientes',
    ignored: 'Ignoradas',
  },
  reasons: {
    varies: 'La versión varía según el dispositivo',
    notListed: 'No está en la tienda',
    notComparable: 'No se pueden comparar las versiones',
    timeout: 'La tienda tardó demasiado en responder',
    network: 'No se pudo conectar con la tienda',
    throttled: 'La tienda recibió demasiadas consultas',
    unreadable: 'No se pudo leer la página de la tienda',
  },
  row: {
    listingChanged: 'Su página cambió el {{date}}, después de tu última actualización',
    lastKnown: 'Dato de una revisión anterior. {{reason}}.',
    skipped: 'Versión {{version}} omitida',
    ignored: 'No se revisa',
  },
  menu: {
    open: 'Más opciones de {{label}}',
    releaseNotes: 'Novedades',
    backUp: 'Guardar antes una copia de la {{version}}',
    backedUp: 'Tienes una copia de la versión {{version}}',
    cannotBackUp: 'No se puede guardar una copia',
    downgradeHint: 'Para volver atrás hay que desinstalar primero la app, lo que borra sus datos.',
    skip: 'Omitir la versión {{version}}',
    skipHint: 'La siguiente sí aparecerá.',
    ignore: 'Ignorar esta app',
    ignoreHint: 'Kitscope dejará de revisarla.',
    restore: { ignoredApp: 'Dejar de ignorar', skippedVersion: 'Dejar de omitir esta versión' },
    check: 'Revisar esta app ahora',
  },
  toast: {
    update: 'Actualizar',
    ignored: 'Se ignorará {{label}}',
    restored: 'Volverás a ver las actualizaciones de {{label}}',
  },
};

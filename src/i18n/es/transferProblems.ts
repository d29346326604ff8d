import type { transferProblems as english } from '../en/transferProblems';

export const transferProblems: typeof english = {
  notInstalled: {
    title: 'La app ya no está instalada',
    message: 'Se desinstaló antes de que Kitscope terminara de copiarla.',
  },
  unreadable: {
    title: 'Protegida por Android',
    message: 'Android no deja que Kitscope lea los archivos de esta app.',
  },
  archived: {
    title: 'La app está archivada',
    message: 'Ábrela una vez para volver a descargar sus archivos.',
  },
  updatedMeanwhile: {
    title: 'La app acaba de actualizarse',
    message:
      'Cambió mientras Kitscope la copiaba. Vuelve a intentarlo para copiar la versión nueva.',
  },
  lowSpace: {
    title: 'No hay espacio suficiente',
    message: 'Libera {{size}} y vuelve a intentarlo.',
  },
  noSpace: {
    title: 'Almacenamiento lleno',
    message: 'El teléfono se quedó sin espacio. Libera un poco y vuelve a intentarlo.',
  },
  fileMissing: {
    title: 'No se encuentra el archivo',
    message: 'Se movió o se eliminó fuera de Kitscope.',
  },
  accessDenied: {
    title: 'Sin acceso al archivo',
    message:
      'Android denegó el acceso. Puede que otra app lo haya reemplazado o bloqueado; si es una copia, vuelve a importarla.',
  },
  corrupted: {
    title: 'Copia dañada',
    message:
      'El archivo cambió desde que se guardó, así que Kitscope no lo usará. Elimínalo y haz una copia nueva.',
  },
  unexpected: {
    title: 'Algo salió mal',
    message: 'Android no pudo terminar la operación. No se perdió nada; vuelve a intentarlo.',
  },
  notPackage: {
    title: 'No es una app',
    message:
      'Este archivo no contiene una app de Android. Kitscope abre archivos .apk, .apks, .xapk y .apkm, y los .zip que envía.',
  },
  damaged: {
    title: 'El archivo está dañado',
    message: 'Está incompleto o roto, a menudo porque el envío se cortó. Vuelve a conseguirlo.',
  },
  encrypted: {
    title: 'El archivo está cifrado',
    message: 'Kitscope no puede abrir archivos cifrados o con contraseña. Consigue uno sin cifrar.',
  },
  tooManyEntries: {
    title: 'Contiene demasiados archivos',
    message: 'Contiene más de {{limit, number}} archivos, muchos más de los que necesita una app.',
  },
  variants: {
    title: 'Hecho para varios teléfonos',
    message:
      'Este archivo de bundletool contiene versiones alternativas para distintos teléfonos. Pide un .apk universal.',
  },
  needsObb: {
    title: 'Necesita datos de juego adicionales',
    message:
      'Esta app necesita archivos OBB, y Android no deja que Kitscope los coloque. Instálala desde su tienda.',
  },
  noBaseApk: {
    title: 'La app no está completa',
    message:
      'Android no encuentra la parte principal de la app en este archivo. Pide la app completa.',
  },
  multipleApps: {
    title: 'Contiene más de una app',
    message: 'Descomprime el archivo y abre cada app por separado.',
  },
  shareSheetFailed: {
    title: 'No se pudo compartir',
    message: 'Android no abrió el menú de compartir. Vuelve a intentarlo.',
  },
  pickerFailed: {
    title: 'No se pudieron abrir tus archivos',
    message:
      'El selector de archivos de Android no funcionó. Comprueba que la app Archivos esté activada y vuelve a intentarlo.',
  },
  grantRefused: {
    title: 'No se puede importar desde ahí',
    message:
      'Esa ubicación solo da acceso temporal a sus archivos. Muévelos a Documents/Kitscope y vuelve a importarlos.',
  },
  newerInstalled: {
    title: 'Hay una versión más reciente instalada',
    message:
      'Android no instala una versión anterior encima. Desinstala antes la app; se borrarán sus datos.',
  },
  differentSigner: {
    title: 'La firma no coincide',
    message:
      'La app instalada tiene otra firma, así que Android no la reemplazará. Si confías en este archivo, desinstala antes la app; se borrarán sus datos.',
  },
  conflict: {
    title: 'Entra en conflicto con otra app',
    message: 'Una app de este teléfono usa el mismo permiso o nombre. Android no admite las dos.',
  },
  wrongProcessor: {
    title: 'Hecha para otro procesador',
    message: 'Esta versión no funciona en este teléfono. Consigue la app en su tienda.',
  },
  needsNewerAndroid: {
    title: 'Necesita un Android más reciente',
    message: 'Actualiza el teléfono o busca una versión anterior de la app.',
  },
  tooOld: {
    title: 'La app es demasiado antigua',
    message: 'Esta versión de Android ya no la instala. Busca una versión más reciente de la app.',
  },
  missingSplit: {
    title: 'Faltan partes',
    message:
      'Esta app viene en varias partes y el archivo no las tiene todas. Pide la app completa.',
  },
  incompatible: {
    title: 'No funciona en este teléfono',
    message: 'La app necesita algo que este teléfono no tiene.',
  },
  blocked: {
    title: 'Instalación bloqueada',
    message:
      'La detuvo un ajuste de seguridad, como el Bloqueador automático o una norma de tu trabajo o familia. Cámbialo y vuelve a intentarlo.',
  },
  playProtect: {
    title: 'Play Protect la detuvo',
    message: 'Play Protect rechazó esta app porque podría ser dañina.',
  },
  developerBlocked: {
    title: 'Desarrollador sin verificar',
    message: 'Android no pudo verificar quién hizo esta app, así que no la instalará.',
  },
  developerCheckOffline: {
    title: 'Android necesita conexión',
    message: 'Tiene que comprobar quién hizo esta app. Conéctate a internet y vuelve a intentarlo.',
  },
  vendorBlocked: {
    title: 'El teléfono rechazó la instalación',
    message:
      'En teléfonos Xiaomi, desactiva «Optimización de MIUI» en las opciones de desarrollador y vuelve a intentarlo.',
  },
  timeout: {
    title: 'La instalación tardó demasiado',
    message: 'Android dejó de esperar. Vuelve a intentarlo.',
  },
  cancelled: { title: 'Instalación cancelada', message: 'No se cambió nada en este teléfono.' },
  installFailed: {
    title: 'No se pudo instalar',
    message: 'Android no indicó el motivo. Reinicia el teléfono y vuelve a intentarlo.',
  },
};

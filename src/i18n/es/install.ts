import type { install as english } from '../en/install';

export const install: typeof english = {
  stopped: 'Instalación detenida',
  fromFile: 'Instalar desde un archivo',
  fromFileDescription: 'Un archivo .apk, .apks, .xapk o .apkm, o un .zip enviado por Kitscope.',
  skip: 'Omitir esta app',
  working: {
    reading: 'Leyendo el archivo…',
    verifying: 'Comprobando que la copia esté intacta…',
    installing: 'Instalando. Android te pedirá que lo confirmes.',
  },
  confirm: {
    packageName: 'Paquete',
    installedVersion: 'En este teléfono',
    warning: 'Instala solo apps de personas en las que confíes.',
    install: 'Instalar',
  },
  permission: {
    title: 'Permite que Kitscope instale apps',
    message:
      'Android lo pide una sola vez. Activa «Autorizar descargas de esta fuente» y vuelve: la instalación continuará.',
    open: 'Abrir ajustes',
  },
  downgrade: {
    message:
      'Tienes instalada la versión {{installedVersion}}, y Android no instala una anterior encima. Desinstálala en la página de la app y vuelve: la instalación continuará.',
    warningTitle: 'Desinstalar borra los datos de la app',
    warning:
      'Las sesiones, los mensajes y los ajustes que solo estén en este teléfono no se podrán recuperar.',
    open: 'Abrir la página de la app',
  },
  unanswered: {
    title: 'Android aún no responde',
    message:
      'Si cerraste su aviso, vuelve a intentarlo. Si lo confirmaste, una app grande puede tardar unos minutos.',
  },
  summary: {
    restored_one: 'App restaurada',
    restored_other: '{{count, number}} apps restauradas',
    installed: 'App instalada',
    partialTitle: 'Restauradas: {{done, number}} de {{total, number}}',
  },
};

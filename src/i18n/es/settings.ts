import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Ajustes',
  theme: { title: 'Tema', system: 'Sistema', light: 'Claro', dark: 'Oscuro' },
  updates: {
    title: 'Actualizaciones',
    includeSystem: 'Incluir apps del sistema',
    includeSystemDescription: 'Tarda más y la mayoría no está en la tienda',
  },
  storage: { title: 'Almacenamiento', backupDirectory: 'Carpeta de copias' },
  access: {
    title: 'Permisos',
    granted: 'Permitido',
    denied: 'No permitido',
    usage: { title: 'Acceso de uso', description: 'Tiempo de uso, datos y apps sin usar' },
    install: { title: 'Instalar apps', description: 'Restaurar copias y abrir paquetes' },
    packageList: { title: 'Lista de apps', description: 'Ver las apps de este teléfono' },
  },
  privacy: {
    title: 'Privacidad',
    description: 'Qué puede hacer Kitscope y por qué',
    headline: 'Todo se queda en tu teléfono',
    message:
      'No hay cuentas, analíticas ni anuncios. Lo único que sale a Internet es la búsqueda de actualizaciones, que envía nombres de paquete a Google Play cuando tú la pides.',
    permissions: 'Permisos y sus motivos',
    reasons: {
      QUERY_ALL_PACKAGES: 'Para mostrar tus apps, sus versiones y sus permisos.',
      PACKAGE_USAGE_STATS:
        'Para mostrar el tiempo de uso, los datos y las apps sin usar. Está desactivado hasta que lo permitas.',
      REQUEST_INSTALL_PACKAGES:
        'Para restaurar una copia o instalar un paquete que abras. Está desactivado hasta que lo permitas.',
      INTERNET: 'Para leer las fichas de la tienda al buscar actualizaciones, y para nada más.',
      ACCESS_NETWORK_STATE: 'Para saber si hay conexión antes de buscar actualizaciones.',
      GET_INSTALLED_APPS: 'Algunos fabricantes lo exigen para que una app pueda ver las demás.',
    },
  },
  about: {
    section: 'Kitscope',
    title: 'Acerca de',
    description: 'Versión y licencias',
    name: 'Kitscope',
    version: 'Versión {{version}}',
    licenses: 'Licencias de código abierto',
  },
};

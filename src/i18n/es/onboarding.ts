import type { onboarding as english } from '../en/onboarding';

export const onboarding: typeof english = {
  stepCount: 'Paso {{step}} de {{total}}',
  skip: 'Omitir',
  next: 'Continuar',
  finish: 'Ver mis apps',
  notNow: 'Ahora no',
  welcome: {
    title: 'Te damos la bienvenida a Kitscope',
    message:
      'Tus apps, sus actualizaciones y el estado de tu teléfono, en un solo lugar. Todo se queda en tu teléfono.',
    updates: { title: 'Busca actualizaciones', description: 'Revisa todas tus apps de una vez.' },
    backups: {
      title: 'Comparte y haz copias',
      description: 'Envía apps sin Internet o guarda una copia para más tarde.',
    },
    dashboard: {
      title: 'Conoce tu teléfono',
      description: 'Tiempo de uso, datos, batería y hardware.',
    },
  },
  privacy: {
    title: 'Todo se queda en tu teléfono',
    message: 'Kitscope no usa cuentas ni tiene servidor propio.',
    local: {
      title: 'No se recopila nada',
      description: 'Sin analíticas, sin anuncios y sin informes de fallos.',
    },
    lookup: {
      title: 'Una excepción, si tú lo pides',
      description:
        'Al buscar actualizaciones, se envían a Google Play los nombres de paquete de tus apps para leer sus fichas.',
    },
  },
  usage: {
    title: 'Mira en qué se van tu tiempo y tus datos',
    message: 'Android te pide permiso primero. También puedes darlo después en Ajustes.',
    screenTime: { title: 'Tiempo de uso y datos', description: 'Por app, día a día.' },
    unused: { title: 'Apps sin usar', description: 'Encuentra las que solo ocupan espacio.' },
    grant: 'Dar acceso de uso',
    granted: 'El acceso de uso está activado.',
    stillDenied:
      'El acceso de uso sigue desactivado. Si el interruptor estaba en gris, abre la información de Kitscope, toca ⋮ y elige «Permitir ajustes restringidos».',
  },
};

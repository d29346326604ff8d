import type { sharing as english } from '../en/sharing';
import { transferProblems } from './transferProblems';

export const sharing: typeof english = {
  showAll: 'Mostrar las {{total, number}}',
  review: {
    title_one: 'Compartir {{count, number}} app',
    title_other: 'Compartir {{count, number}} apps',
    size: '{{size}} · {{bytes, number}} bytes',
    leftOut: 'No se incluyen',
    bundleNote:
      'Android no puede abrir una app que viene en varias partes. El otro teléfono necesita Kitscope para instalarla.',
    includeKitscope: 'Enviar también Kitscope',
    addedSize: 'Añade {{size}}',
    bluetoothNote:
      'Bluetooth solo admite archivos .zip. Quien los reciba abre cada uno con Kitscope, o lo descomprime y toca el .apk que contiene.',
    share: 'Compartir',
    bluetooth: 'Enviar por Bluetooth',
  },
  incomplete: {
    title: 'Listas para compartir: {{done, number}} de {{total, number}}',
    noneTitle: 'No se pudo compartir nada',
  },
  progress: {
    share: { title: 'Preparando el envío', cancelled: 'Envío cancelado' },
    backUp: {
      title: 'Haciendo la copia',
      cancelled: 'Copia detenida. Las que ya terminaron se conservan.',
    },
    import: { title: 'Importando copias', cancelled: 'Importación detenida' },
    keepOpen: 'No cierres Kitscope hasta que termine',
    waiting: 'Preparando…',
    total: 'de {{size}}',
    position: '{{number, number}} de {{total, number}}',
  },
  cache: {
    title: 'Borrar caché',
    description: 'Iconos y archivos compartidos. Los archivos se borran solos a las 24 horas.',
    confirmTitle: '¿Borrar la caché?',
    confirmMessage:
      'Si algo que compartiste aún se está enviando, puede que no llegue. Tus copias se conservan.',
    confirm: 'Borrar',
    cleared: 'Caché borrada',
    partlyCleared: 'Caché borrada, salvo los archivos en uso',
    failed: 'No se pudo borrar la caché. Vuelve a intentarlo.',
  },
  problems: transferProblems,
};

import type { CameraSpec } from '../../services/bridge/hardware';
import { listExposed, parseConstant, parsePositive } from './exposedValues';

const FACINGS = { 0: 'front', 1: 'back', 2: 'external' } as const;
const FULL_FRAME_DIAGONAL_MM = Math.hypot(36, 24);

/** In display order. */
export const CAMERA_FACINGS = ['back', 'front', 'external'] as const;

export type Camera = ReturnType<typeof parseCamera>;

function parseCamera(spec: CameraSpec, logicalCamera: CameraSpec | undefined) {
  const widthPixels = parsePositive(spec.widthPixels);
  const heightPixels = parsePositive(spec.heightPixels);
  const sensorWidthMm = parsePositive(spec.sensorWidthMm);
  const sensorHeightMm = parsePositive(spec.sensorHeightMm);
  const focalLengthsMm = listExposed(spec.focalLengthsMm.map(parsePositive));
  const cropFactor =
    sensorWidthMm &&
    sensorHeightMm &&
    FULL_FRAME_DIAGONAL_MM / Math.hypot(sensorWidthMm, sensorHeightMm);
  return {
    facing: parseConstant(spec.facing, FACINGS),
    widthPixels,
    heightPixels,
    megapixels: widthPixels && heightPixels && (widthPixels * heightPixels) / 1e6,
    apertures: listExposed(spec.apertures.map(parsePositive)),
    focalLengthsMm,
    equivalentFocalLengthsMm: cropFactor ? focalLengthsMm.map(length => length * cropFactor) : [],
    sensorWidthMm,
    sensorHeightMm,
    hasOpticalStabilization: spec.hasOpticalStabilization,
    hasVideoStabilization: spec.hasVideoStabilization,
    // The lenses of a logical camera share its flash.
    hasFlash: logicalCamera?.hasFlash || spec.hasFlash,
  };
}

function getFacingRank({ facing }: Camera): number {
  return facing ? CAMERA_FACINGS.indexOf(facing) : CAMERA_FACINGS.length;
}

/**
 * Returns one camera per lens, by facing and then highest resolution first. A logical camera whose
 * lenses are listed is left out, because it repeats one of them.
 */
export function parseCameras(specs: CameraSpec[]): Camera[] {
  const listedIds = new Set(specs.map(spec => spec.id));
  const findLogicalCamera = ({ id }: CameraSpec) =>
    specs.find(spec => spec.physicalCameraIds.includes(id));
  return specs
    .filter(spec => !spec.physicalCameraIds.some(id => listedIds.has(id)))
    .map(spec => parseCamera(spec, findLogicalCamera(spec)))
    .sort(
      (left, right) =>
        getFacingRank(left) - getFacingRank(right) ||
        (right.megapixels ?? 0) - (left.megapixels ?? 0),
    );
}

import { sumBy } from '../../utils/sumBy';
import type { DeviceSection } from './deviceSections';

export interface SectionLayout {
  id: DeviceSection;
  height: number;
}

/** Layouts and scroll offsets are rounded to physical pixels separately. */
export const OFFSET_TOLERANCE = 4;

/** The scroll offset at which section `id` starts; 0 when `layouts` lacks it. */
export function getSectionOffset(layouts: SectionLayout[], id: DeviceSection): number {
  const index = layouts.findIndex(layout => layout.id === id);
  return sumBy(layouts.slice(0, Math.max(index, 0)), layout => layout.height);
}

/** The section at the top of the viewport when the content is scrolled by `offset`. */
export function findSectionAt(layouts: SectionLayout[], offset: number): DeviceSection | undefined {
  const startedLayouts = layouts.filter(
    ({ id }) => getSectionOffset(layouts, id) <= offset + OFFSET_TOLERANCE,
  );
  return startedLayouts.at(-1)?.id;
}

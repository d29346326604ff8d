import { useLayoutEffect, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';
import type { ReportSection } from '../../modules/device/deviceReport';
import type { DeviceSection } from '../../modules/device/deviceSections';
import {
  findSectionAt,
  getSectionOffset,
  OFFSET_TOLERANCE,
} from '../../modules/device/sectionOffsets';

const SCROLL_THROTTLE_MS = 32;

/**
 * Connects the section chips to a scroll view of adjacent `sections`. The section that was last
 * jumped to is the anchor: it stays at the top while heights change, until the user scrolls.
 */
export function useSectionScroll(sections: ReportSection[], initialSection: DeviceSection) {
  const scrollRef = useRef<ScrollView>(null);
  const isScrollScheduled = useRef(false);
  const requestedOffset = useRef(0);
  const [heights, setHeights] = useState<Partial<Record<DeviceSection, number>>>({});
  const [position, setPosition] = useState({ section: initialSection, isAnchored: true });

  const layouts = sections.map(({ id }) => ({ id, height: heights[id] ?? 0 }));
  const anchorOffset = position.isAnchored ? getSectionOffset(layouts, position.section) : null;
  const isLoading = sections.some(section => section.status === 'pending');

  // Any height limits how far the view can scroll, so each change of `heights` repeats the scroll.
  useLayoutEffect(() => {
    if (anchorOffset === null) {
      return;
    }
    // Android mounts a new layout in the next frame, and clamps an earlier scroll to the old one.
    isScrollScheduled.current = true;
    const frame = requestAnimationFrame(() => {
      isScrollScheduled.current = false;
      requestedOffset.current = anchorOffset;
      scrollRef.current?.scrollTo({ y: anchorOffset, animated: false });
    });
    return () => cancelAnimationFrame(frame);
  }, [anchorOffset, heights, position]);

  function followScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const offset = nativeEvent.contentOffset.y;
    // A scroll event can arrive after newer heights, so it is compared with what was requested.
    const isCausedByAnchor =
      anchorOffset !== null &&
      (isLoading ||
        isScrollScheduled.current ||
        Math.abs(offset - requestedOffset.current) <= OFFSET_TOLERANCE);
    const section = findSectionAt(layouts, offset);
    if (section && !isCausedByAnchor && (position.isAnchored || section !== position.section)) {
      setPosition({ section, isAnchored: false });
    }
  }

  return {
    activeSection: position.section,
    jumpToSection: (section: DeviceSection) => setPosition({ section, isAnchored: true }),
    setSectionHeight: (section: DeviceSection, height: number) =>
      setHeights(current =>
        current[section] === height ? current : { ...current, [section]: height },
      ),
    scrollProps: {
      ref: scrollRef,
      scrollEventThrottle: SCROLL_THROTTLE_MS,
      onScroll: followScroll,
      onScrollBeginDrag: () => setPosition({ section: position.section, isAnchored: false }),
    },
  };
}

import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, View } from 'react-native';
import { useLayout } from '../../hooks/ui/useLayout';
import { useReducedMotion } from '../../hooks/ui/useReducedMotion';
import { DEVICE_SECTIONS, type DeviceSection } from '../../modules/device/deviceSections';
import { layout } from '../../theme';
import { Chip, ChipScroller } from '../ui/Chip';

interface SectionChipsProps {
  activeSection: DeviceSection;
  onSelect(section: DeviceSection): void;
}

/** One chip per section, in a row that scrolls to keep the active chip in view. */
export function SectionChips({ activeSection, onSelect }: SectionChipsProps) {
  const { t } = useTranslation();
  const { sidePadding } = useLayout();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Partial<Record<DeviceSection, number>>>({});
  const activeOffset = offsets[activeSection] ?? 0;

  useEffect(() => {
    // Leaves part of the previous chip visible, to show that the row scrolls.
    const x = Math.max(activeOffset - sidePadding - layout.minTouchTarget, 0);
    scrollRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [activeOffset, sidePadding, isMotionReduced]);

  return (
    <ChipScroller ref={scrollRef} role="radiogroup" aria-label={t('device.sectionChips')}>
      {DEVICE_SECTIONS.map(section => (
        <View
          key={section}
          onLayout={({ nativeEvent }) =>
            setOffsets(current => ({ ...current, [section]: nativeEvent.layout.x }))
          }
        >
          <Chip
            role="radio"
            label={t(`device.sections.${section}`)}
            isSelected={section === activeSection}
            onPress={() => onSelect(section)}
          />
        </View>
      ))}
    </ChipScroller>
  );
}

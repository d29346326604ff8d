import { normalizeSearchText } from '../../utils/normalizeSearchText';
import type { DeviceSection } from './deviceSections';
import type { Sensor } from './parseSensors';

export interface ReportRow {
  label: string;
  /** Null when the device does not expose the value. */
  value: string | null;
  /** From 0 to 1; drawn as a meter below the row. */
  fraction?: number | null;
  /** The sensor whose live reading the row opens. */
  sensor?: Sensor;
}

export interface ReportGroup {
  title?: string;
  rows: ReportRow[];
}

export interface ReportSection {
  id: DeviceSection;
  title: string;
  status: 'pending' | 'error' | 'success';
  /** Empty unless `status` is 'success'. */
  groups: ReportGroup[];
  retry(): void;
}

/** Keeps the rows in which every word of `query` occurs, counting the titles above the row. */
export function searchReport(sections: ReportSection[], query: string): ReportSection[] {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) {
    return sections;
  }

  function matchesQuery(...texts: (string | null | undefined)[]): boolean {
    const text = normalizeSearchText(texts.join(' '));
    return words.every(word => text.includes(word));
  }

  function filterGroups({ title, groups }: ReportSection): ReportGroup[] {
    return groups
      .map(group => ({
        ...group,
        rows: group.rows.filter(row => matchesQuery(title, group.title, row.label, row.value)),
      }))
      .filter(group => group.rows.length > 0);
  }

  return sections
    .map(section => ({ ...section, groups: filterGroups(section) }))
    .filter(section => section.groups.length > 0 || matchesQuery(section.title));
}

/** Returns the report as plain text, with `missingText` for each absent value or section. */
export function formatReport(title: string, sections: ReportSection[], missingText: string) {
  function formatGroup(group: ReportGroup): string {
    const lines = group.rows.map(
      ({ label, value }) => `${label}: ${value?.replace(/\n/g, ' · ') ?? missingText}`,
    );
    return (group.title ? [`[${group.title}]`, ...lines] : lines).join('\n');
  }

  function formatSection(section: ReportSection): string {
    const body = section.groups.map(formatGroup).join('\n\n') || missingText;
    return `== ${section.title} ==\n${body}`;
  }

  return [title, ...sections.map(formatSection)].join('\n\n');
}

import { createSampleApp } from '../sampleData/createSampleApp';
import type { Scenario } from './Scenario';

const EXPORT_LABELS = ['=SUM(1,2)', '+Plus Ultra', '-Minus', '@home', 'Señor "Taco", Ltd'];

export const INSIGHT_SCENARIOS: Scenario[] = [
  {
    id: 'all-apps-used',
    title: 'No unused apps',
    setUp({ packages, usage }) {
      packages
        .listApps()
        .forEach(app => usage.state.lastUsedTimes.set(app.packageName, Date.now()));
    },
  },
  {
    id: 'no-grants',
    title: 'No app holds a permission',
    setUp({ packages }) {
      for (const app of packages.listApps()) {
        const permissions = app.permissions.map(permission => ({ ...permission, granted: false }));
        packages.installApp({ ...app, permissions });
      }
    },
  },
  {
    id: 'active-filters',
    title: 'Apps filtered to updates without a backup',
    setUp: phone => phone.storeSetting('appFilters', ['hasUpdate', 'noBackup']),
  },
  {
    id: 'formula-labels',
    title: 'Labels that a spreadsheet would misread',
    setUp({ packages }) {
      EXPORT_LABELS.forEach(label => packages.installApp(createSampleApp({ label })));
    },
  },
];

import dayjs from 'dayjs';
import { unparse } from 'papaparse';
import { type AppSummary, isPlaceholderTime } from './AppSummary';

export const CSV_COLUMNS = [
  'label',
  'packageName',
  'versionName',
  'versionCode',
  'sizeBytes',
  'installedAt',
  'updatedAt',
  'installerPackageName',
  'permissionCount',
  'isSystem',
  'isEnabled',
] as const;

/** Without it, Excel reads UTF-8 as the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Text that a spreadsheet would run as a formula, or strip of its zeros ("1.10", "007"). */
const TEXT_TO_ESCAPE = /^[=+\-@\t\r]|^\d+\.\d*0$|^0\d+$/;

interface CsvOptions {
  /** One per entry of `CSV_COLUMNS`. */
  headings: string[];
  yesText: string;
  noText: string;
  /** Where the comma separates decimals, spreadsheets expect a semicolon between fields. */
  usesDecimalComma: boolean;
}

export function createAppListCsv(apps: AppSummary[], options: CsvOptions): string {
  const { headings, yesText, noText, usesDecimalComma } = options;

  function getCell(app: AppSummary, column: (typeof CSV_COLUMNS)[number]) {
    if (column === 'installedAt' || column === 'updatedAt') {
      return isPlaceholderTime(app[column]) ? null : dayjs(app[column]).format('YYYY-MM-DD');
    }
    if (column === 'isSystem' || column === 'isEnabled') {
      return app[column] ? yesText : noText;
    }
    return app[column];
  }

  const data = apps.map(app => CSV_COLUMNS.map(column => getCell(app, column)));
  const config = { delimiter: usesDecimalComma ? ';' : ',', escapeFormulae: TEXT_TO_ESCAPE };
  return BYTE_ORDER_MARK + unparse({ fields: headings, data }, config);
}

// `npm run licenses` writes this file. Packages share each paragraph that their texts have in common.
import licenses from './licenses.json';

export interface LicenseNotice {
  name: string;
  /** An SPDX identifier. */
  license: string;
  text: string;
}

export function listLicenseNotices(): LicenseNotice[] {
  return licenses.packages.map(({ name, license, paragraphIndexes }) => ({
    name,
    license,
    text: paragraphIndexes.map(index => licenses.paragraphs[index]).join('\n\n'),
  }));
}

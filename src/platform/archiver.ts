import type { Archiver } from '../services/Archiver';
import { throwFileError } from './toFileError';

export const archiver: Archiver = {
  async createArchive(sourcePaths, destinationPath) {
    const { NO_COMPRESSION, zip } = await import('react-native-zip-archive');
    await zip(sourcePaths, destinationPath, NO_COMPRESSION).catch(throwFileError);
  },
};

import type { TransferContext } from './TransferContext';

export async function shareTextFile(
  { fileQueue, fileSystem, shareSheet, transferCache }: TransferContext,
  file: { fileName: string; mimeType: string; text: string },
): Promise<void> {
  const directory = await transferCache.createDirectory('retained');
  const path = `${directory.path}/${file.fileName}`;
  try {
    await fileQueue.enqueueTask(() => fileSystem.writeTextFile(path, file.text));
    await shareSheet.shareFiles([path], file.mimeType);
    directory.release();
  } catch (error) {
    await directory.remove();
    throw error;
  }
}

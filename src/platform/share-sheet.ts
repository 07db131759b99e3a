import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { ShareSheet } from '@/ports/files';

const A4_POINTS = { width: 595, height: 842 };

export const shareSheet: ShareSheet = {
  async shareText({ fileName, mimeType, text }) {
    const file = newExport(fileName);
    file.create();
    await file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
  async sharePdf({ fileName, html }) {
    const printed = await printToFileAsync({ html, ...A4_POINTS });
    const file = newExport(fileName);
    await new File(printed.uri).move(file);
    await shareAsync(file.uri, { mimeType: 'application/pdf' });
  },
};

/** The other app may still be reading when the sheet closes, so an export stays until the next. */
function newExport(fileName: string): File {
  const folder = new Directory(Paths.cache, 'exports');
  if (folder.exists) folder.delete();
  folder.create();
  return new File(folder, fileName);
}

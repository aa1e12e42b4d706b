import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { FileServices } from '@/types/files.types';
import { A4 } from '@/utils/pdf/page';

/** expo-print writes here too, so emptying the folder also clears a PDF that a kill cut short. */
const FOLDER = 'Print';

/**
 * The place for a new export, cleared of earlier ones. An export is not deleted as the share sheet
 * closes, since on Android the chosen app may read it after that.
 */
function onlyExport(fileName: string): File {
  const folder = new Directory(Paths.cache, FOLDER);
  if (folder.exists) folder.delete();
  folder.create();
  return new File(folder, fileName);
}

export function createFileServices(): FileServices {
  return {
    files: {
      async shareCsv(fileName, text) {
        const file = onlyExport(fileName);
        await file.write(text);
        await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
      },

      async sharePdf(fileName, html) {
        const file = onlyExport(fileName);
        const { width, height, margin } = A4;
        // iOS takes its margins from here and Android from the HTML. Android's text would follow the phone's size.
        const margins = { top: margin, right: margin, bottom: margin, left: margin };
        const printed = await printToFileAsync({ html, width, height, margins, textZoom: 100 });
        await new File(printed.uri).move(file);
        await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
      },
    },
  };
}

import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

/** A4 in points. iOS takes its margins from here, and Android from the page's own `@page` rule. */
const [short, long] = [595, 842];
const margins = { top: 45, right: 45, bottom: 45, left: 45 };

/** Renders a page to PDF and opens the system's share sheet. */
export async function sharePdf(html: string, title: string, landscape = false): Promise<void> {
  const [width, height] = landscape ? [long, short] : [short, long];
  const { uri } = await printToFileAsync({ html, width, height, margins });
  // The recipient sees the file's name, and the printer gives it a random one.
  const named = new File(Paths.cache, `${title.replace(/[\s/\\:*?"<>|%#.]+/g, '-')}.pdf`);
  await new File(uri).move(named, { overwrite: true });
  await shareAsync(named.uri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: title,
  });
}

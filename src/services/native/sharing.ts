import * as Clipboard from 'expo-clipboard';
import { File, Paths } from 'expo-file-system';
import * as Linking from 'expo-linking';
import * as Print from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { runSystemPrompt } from '../system-prompt';
import type { Sharing } from '../types';

/** US Letter in points. iOS takes its margins from here, Android from the `@page` rule. */
const PAGE = { width: 612, height: 792, margins: { top: 54, right: 54, bottom: 54, left: 54 } };

function getPdfFileName(title: string): string {
  const name = title.replace(/[^A-Za-z0-9]+/g, '-').replace(/^-|-$/g, '');
  return `${name.slice(0, 60) || 'Evenbill'}.pdf`;
}

export const nativeSharing: Sharing = {
  async sharePdf({ title, html }) {
    const { uri } = await Print.printToFileAsync({ html, ...PAGE });
    // The file stays in the cache: Android's receiving app reads it after the sheet closes.
    const file = new File(Paths.cache, getPdfFileName(title));
    await new File(uri).move(file, { overwrite: true });
    await runSystemPrompt(() =>
      shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }),
    );
  },
  async printHtml(html) {
    try {
      await runSystemPrompt(() => Print.printAsync({ html, ...PAGE }));
    } catch (error) {
      // iOS rejects when the user closes the print dialog.
      if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
  },
  async copyText(text) {
    await Clipboard.setStringAsync(text);
  },
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openSystemSettings: () => Linking.openSettings(),
};

import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { PAGE_MARGIN_POINTS, type Printing } from '../printing';

const MARGINS = {
  top: PAGE_MARGIN_POINTS,
  right: PAGE_MARGIN_POINTS,
  bottom: PAGE_MARGIN_POINTS,
  left: PAGE_MARGIN_POINTS,
};

export const expoPrinting: Printing = {
  async createPdf(html) {
    // Without `textZoom`, Android scales the text by the phone's font size setting.
    const { uri } = await printToFileAsync({ html, margins: MARGINS, textZoom: 100 });
    const file = new File(uri);
    try {
      return await file.bytes();
    } finally {
      file.delete();
    }
  },
};

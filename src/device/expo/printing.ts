import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { PAGE_MARGIN_POINTS, type Printing } from '../printing';

const MARGINS = {
  top: PAGE_MARGIN_POINTS,
  right: PAGE_MARGIN_POINTS,
  bottom: PAGE_MARGIN_POINTS,
  left: PAGE_MARGIN_POINTS,
};

// Recent WebKit versions subtract the `@page` margin from the area that `margins` has already
// reduced, and older ones ignore it. This restores the default, so both paginate alike.
const IOS_PAGE_RESET = '<style>@page { size: auto; margin: auto; }</style>';

export const expoPrinting: Printing = {
  async createPdf(html) {
    const { uri } = await printToFileAsync(
      Platform.OS === 'ios'
        ? { html: html + IOS_PAGE_RESET, margins: MARGINS }
        : // Without `textZoom`, Android scales the text by the system's font size setting.
          { html, textZoom: 100 },
    );
    const file = new File(uri);
    try {
      return await file.bytes();
    } finally {
      file.delete();
    }
  },
};

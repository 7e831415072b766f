import { WebView } from 'react-native-webview';

import type { DocumentViewProps } from '../printing';

export function NativeDocumentView({ html, label }: DocumentViewProps) {
  return (
    <WebView
      aria-label={label}
      source={{ html }}
      // Static HTML has no origin, and the default list would open it in the browser.
      originWhitelist={['*']}
      javaScriptEnabled={false}
      dataDetectorTypes={['none']}
    />
  );
}

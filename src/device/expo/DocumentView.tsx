import { useReducer } from 'react';
import { WebView, type WebViewProps } from 'react-native-webview';

import type { DocumentViewProps } from '../printing';

// The library requires this list for static HTML.
const ANY_ORIGIN = ['*'];
// A constant, because the library warns when this prop changes identity.
const NO_DATA_DETECTORS: WebViewProps['dataDetectorTypes'] = ['none'];

export function NativeDocumentView({ html, label }: DocumentViewProps) {
  // The system can terminate the web process while another app is open, which leaves the view blank.
  const [viewKey, recreateView] = useReducer((key: number) => key + 1, 0);
  return (
    <WebView
      key={viewKey}
      aria-label={label}
      source={{ html }}
      originWhitelist={ANY_ORIGIN}
      javaScriptEnabled={false}
      dataDetectorTypes={NO_DATA_DETECTORS}
      onContentProcessDidTerminate={recreateView}
      onRenderProcessGone={recreateView}
    />
  );
}

import type { DocumentViewProps } from '../../src/device/printing';

export function BrowserDocumentView({ html, label }: DocumentViewProps) {
  return (
    <iframe
      title={label}
      srcDoc={html}
      sandbox="allow-same-origin"
      style={{ flex: 1, border: 0 }}
    />
  );
}

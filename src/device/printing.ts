import type { ComponentType } from 'react';

/** The document's `@page` rule must use this margin, which iOS takes as an option instead. */
export const PAGE_MARGIN_POINTS = 48;

export interface Printing {
  /** Renders a self-contained HTML document on US Letter pages, without a connection. */
  createPdf(html: string): Promise<Uint8Array<ArrayBuffer>>;
}

export interface DocumentViewProps {
  html: string;
  label: string;
}

/** Fills its parent with a self-contained HTML document, and runs no script. */
export type DocumentView = ComponentType<DocumentViewProps>;

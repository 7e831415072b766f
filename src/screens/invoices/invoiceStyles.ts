import { PAGE_MARGIN_POINTS } from '../../device/printing';
import { Markup, quoteCssString } from '../../domain/html';
import { LIGHT_COLORS as colors } from '../../theme/colors';

// The phone's own fonts, because its print renderer does not wait for an embedded font to load.
const SANS_FONTS = '-apple-system, Roboto, Inter, Helvetica, Arial, sans-serif';
const SERIF_FONTS = "ui-serif, Georgia, 'Noto Serif', serif";

/** One style sheet lays out the paper and, under `@media screen`, the preview on a phone. */
export function createInvoiceStyles(footerText: string): Markup {
  return new Markup(`
    @page {
      size: letter;
      margin: ${PAGE_MARGIN_POINTS}pt;
      @bottom-left { content: ${quoteCssString(footerText)}; font: 8pt ${SANS_FONTS}; color: ${colors.textMuted}; }
      @bottom-right { content: "Page " counter(page) " of " counter(pages); font: 8pt ${SANS_FONTS}; color: ${colors.textMuted}; }
    }
    * { box-sizing: border-box; margin: 0; padding: 0; }
    html { background: ${colors.surface}; color-scheme: only light; -webkit-text-size-adjust: 100%; -webkit-print-color-adjust: exact; }
    body { font: 10pt/1.45 ${SANS_FONTS}; color: ${colors.text}; overflow-wrap: anywhere; }
    h1 { font: 600 2.8em/1.1 ${SERIF_FONTS}; color: ${colors.primary}; white-space: nowrap; }
    h2, thead th { font-size: 0.8em; font-weight: 700; letter-spacing: 0.08em; text-transform: uppercase; color: ${colors.textMuted}; }
    h2 { margin-bottom: 0.4em; page-break-after: avoid; }
    header { display: flex; flex-wrap: wrap; gap: 0.4em 1em; justify-content: space-between; align-items: flex-end; padding-bottom: 1.2em; border-bottom: 2px solid ${colors.primary}; }
    header .title { display: flex; align-items: center; gap: 1em; }
    header .reference { text-align: right; }
    .name { font-size: 1.1em; font-weight: 600; }
    .muted { color: ${colors.textMuted}; }
    .status { padding: 0.2em 0.9em; border-radius: 1em; font-weight: 700; white-space: nowrap; }
    .status.paid { background: ${colors.successTint}; color: ${colors.success}; }
    .status.draft { background: ${colors.infoTint}; color: ${colors.info}; }
    .status.voided { background: ${colors.errorTint}; color: ${colors.error}; }
    .remark { margin-top: 1.2em; font-weight: 600; }
    .parties { display: flex; flex-wrap: wrap; gap: 1.2em 2em; margin: 1.6em 0; }
    .parties section { flex: 1 1 14em; }
    table { width: 100%; border-collapse: collapse; }
    th { text-align: left; font-weight: inherit; }
    tr, .totals, .notice, .terms p { page-break-inside: avoid; }
    .lines th, .lines td { padding: 0.55em 0; border-bottom: 1px solid ${colors.border}; vertical-align: top; }
    .lines thead th { border-bottom-color: ${colors.outline}; }
    .lines .number, .totals td { padding-left: 2.4em; width: 1%; text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
    .lines .narrow-only { display: none; }
    .totals { width: 22em; max-width: 100%; margin: 1em 0 0 auto; }
    .totals table { border-collapse: separate; border-spacing: 0; margin: 0; }
    .totals th { padding: 0.25em 0 0.25em 0.8em; }
    .totals td { padding-right: 0.8em; }
    .lines .number:last-child { padding-right: 0.8em; }
    .totals .total > * { padding-top: 0.5em; padding-bottom: 0.5em; font-weight: 700; }
    .totals .balance { margin-top: 0.5em; padding: 0.45em 0; border-radius: 0.6em; background: ${colors.primaryTint}; color: ${colors.primary}; font-weight: 700; }
    .notice { margin-top: 2em; padding: 1em 1.2em; border: 1.5px solid ${colors.text}; border-radius: 0.6em; font-size: 1.1em; font-weight: 700; }
    .notice h2 { color: inherit; }
    .terms { margin-top: 1.6em; }
    .terms p { margin-bottom: 0.7em; white-space: pre-line; }
    .watermark { position: fixed; top: 38%; width: 100%; text-align: center; font: 700 110pt/1 ${SANS_FONTS}; text-transform: uppercase; white-space: nowrap; opacity: 0.07; transform: rotate(-28deg); }
    @media screen {
      body { padding: 16px 14px; font-size: 14px; }
      h1 { font-size: 1.7em; }
      header { align-items: center; gap: 0.4em; padding-bottom: 0.8em; }
      header .title { gap: 0.5em; }
      header .reference, .status, .parties, .remark { font-size: 12px; }
      .status { padding: 0.2em 0.6em; }
      .parties { gap: 1em; margin: 1.2em 0; }
      .parties section { flex-basis: auto; }
      .totals { width: 100%; }
      .lines .number { padding-left: 1em; }
      .lines .wide-only, .watermark { display: none; }
      .lines .narrow-only { display: block; }
      .notice { font-size: 1em; }
    }
  `);
}

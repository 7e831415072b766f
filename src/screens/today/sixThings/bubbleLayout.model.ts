/** Positions one to six bubbles so that each text fits inside its circle. Lengths are in dp. */

export interface BubbleFrame {
  left: number;
  top: number;
  diameter: number;
  fontSize: number;
  textWidth: number;
}

export interface BubbleLayout {
  frames: BubbleFrame[];
  height: number;
}

type Circle = [centerX: number, centerY: number, diameter: number];
type TextBox = Pick<BubbleFrame, 'fontSize' | 'textWidth'>;

export const LINE_HEIGHT_RATIO = 1.24;

const PREFERRED_FONT_SIZE = 13;
const MIN_FONT_SIZE = 12;
const FONT_SIZES = [17, 15, PREFERRED_FONT_SIZE, MIN_FONT_SIZE];
/** Larger type than this share of the diameter looks crowded. */
const MAX_FONT_RATIO = 0.115;
const TEXT_WIDTH_RATIOS = [0.8, 0.73, 0.66];
const MAX_CLUSTER_WIDTH = 380;
const GAP = 6;

/** One composition for each item count, in fractions of the width. */
// prettier-ignore
const CLUSTERS: Circle[][] = [
  [[0.5, 0.28, 0.56]],
  [[0.255, 0.25, 0.5], [0.765, 0.33, 0.46]],
  [[0.215, 0.21, 0.42], [0.8, 0.2, 0.39], [0.52, 0.52, 0.41]],
  [[0.22, 0.2, 0.4], [0.65, 0.19, 0.37], [0.37, 0.59, 0.38], [0.79, 0.57, 0.4]],
  [[0.17, 0.19, 0.34], [0.505, 0.155, 0.31], [0.835, 0.2, 0.33], [0.32, 0.51, 0.34], [0.68, 0.51, 0.34]],
  [[0.17, 0.2, 0.34], [0.503, 0.15, 0.3], [0.833, 0.205, 0.334], [0.155, 0.54, 0.3], [0.497, 0.495, 0.35], [0.843, 0.548, 0.31]],
];

/** Uses a compact cluster when every text fits it, and otherwise larger bubbles in a zigzag. */
export function layOutBubbles(texts: string[], width: number, fontScale: number): BubbleLayout {
  const frames = layOutCluster(texts, width, fontScale) ?? layOutZigzag(texts, width, fontScale);
  return { frames, height: Math.max(...frames.map(({ top, diameter }) => top + diameter)) };
}

function layOutCluster(texts: string[], width: number, fontScale: number): BubbleFrame[] | null {
  const scale = Math.min(width, MAX_CLUSTER_WIDTH);
  const frames: BubbleFrame[] = [];
  for (const [index, [centerX, centerY, size]] of (CLUSTERS[texts.length - 1] ?? []).entries()) {
    const diameter = size * scale;
    const textBox = fitText(texts[index] ?? '', diameter, fontScale, { canSplitWords: false });
    if (!textBox) return null;
    const left = (width - scale) / 2 + centerX * scale - diameter / 2;
    frames.push({ left, top: centerY * scale - diameter / 2, diameter, ...textBox });
  }
  return frames;
}

function layOutZigzag(texts: string[], width: number, fontScale: number): BubbleFrame[] {
  const frames: BubbleFrame[] = [];
  for (const [index, text] of texts.entries()) {
    const sizing = findMinBubbleSize(text, width, fontScale);
    const margin = (width - sizing.diameter) / 2;
    // The offset from the center keeps the two columns close together.
    const offset = texts.length === 1 ? 0 : Math.min(margin, sizing.diameter / 2 + GAP);
    const left = margin + (index % 2 === 0 ? -offset : offset);
    const top = Math.max(0, ...frames.map((frame) => getMinTop(frame, left, sizing.diameter)));
    frames.push({ left, top, ...sizing });
  }
  return frames;
}

/** Returns the smallest `top` at which a circle is below `previous` and does not overlap it. */
function getMinTop(previous: BubbleFrame, left: number, diameter: number): number {
  const minDistance = (previous.diameter + diameter) / 2 + GAP;
  const distanceX = previous.left + previous.diameter / 2 - (left + diameter / 2);
  const distanceY = Math.sqrt(Math.max(0, minDistance ** 2 - distanceX ** 2));
  return previous.top + previous.diameter / 2 + Math.max(distanceY, 3 * GAP) - diameter / 2;
}

function findMinBubbleSize(
  text: string,
  width: number,
  fontScale: number,
): TextBox & { diameter: number } {
  // Only a word that no bubble can hold is split across lines.
  const canSplitWords = !fitText(text, 0.7 * width, fontScale, { canSplitWords: false });
  for (let diameter = 0.44 * Math.min(width, MAX_CLUSTER_WIDTH); diameter < width; diameter += 4) {
    const textBox = fitText(text, diameter - 2 * GAP, fontScale, { canSplitWords });
    if (textBox) return { diameter, ...textBox };
  }
  return { diameter: width, fontSize: MIN_FONT_SIZE, textWidth: 0.82 * width };
}

function fitText(
  text: string,
  diameter: number,
  fontScale: number,
  { canSplitWords }: { canSplitWords: boolean },
): TextBox | null {
  const wordWidths = text.split(/\s+/).map(estimateWidth);
  const maxFontSize = Math.max(PREFERRED_FONT_SIZE, diameter * MAX_FONT_RATIO);
  for (const fontSize of FONT_SIZES.filter((size) => size <= maxFontSize)) {
    const emSize = fontSize * fontScale;
    for (const textWidth of TEXT_WIDTH_RATIOS.map((ratio) => ratio * diameter)) {
      if (!canSplitWords && Math.max(...wordWidths) * emSize > textWidth) continue;
      const textHeight = countLines(wordWidths, textWidth / emSize) * emSize * LINE_HEIGHT_RATIO;
      if (Math.hypot(textWidth, textHeight) <= diameter) return { fontSize, textWidth };
    }
  }
  return null;
}

function countLines(wordWidths: number[], lineWidth: number): number {
  let lineCount = 0;
  let remainingWidth = 0;
  for (const wordWidth of wordWidths) {
    remainingWidth -= estimateWidth(' ') + wordWidth;
    if (remainingWidth >= 0) continue;
    const addedLineCount = Math.ceil(wordWidth / lineWidth);
    lineCount += addedLineCount;
    remainingWidth = addedLineCount * lineWidth - wordWidth;
  }
  return lineCount;
}

/** Approximates the width of `text` in Inter SemiBold, in em. */
function estimateWidth(text: string): number {
  return Array.from(text).reduce((width, character) => {
    if (/[ ijlI.,:;'!]/.test(character)) return width + 0.28;
    if (/[frt]/.test(character)) return width + 0.4;
    if (/[mwMW@%]/.test(character)) return width + 0.95;
    if (/[A-Z]/.test(character)) return width + 0.72;
    return width + (character >= '\u2600' ? 1.2 : 0.61);
  }, 0);
}

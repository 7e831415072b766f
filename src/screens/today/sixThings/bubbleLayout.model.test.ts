import * as fc from 'fast-check';

import { type BubbleFrame, layOutBubbles } from './bubbleLayout.model';

/** The card's inner width on a 320 dp screen. */
const NARROW_WIDTH = 262;
const SEED = 1;

const layoutInputs = fc.record({
  texts: fc.array(fc.stringMatching(/^[A-Za-z][a-z W]{0,59}$/), { minLength: 1, maxLength: 6 }),
  width: fc.integer({ min: NARROW_WIDTH, max: 760 }),
  fontScale: fc.constantFrom(1, 1.3, 2),
});

function getGap(first: BubbleFrame, second: BubbleFrame): number {
  const radiusDifference = (first.diameter - second.diameter) / 2;
  const distance = Math.hypot(
    first.left - second.left + radiusDifference,
    first.top - second.top + radiusDifference,
  );
  return distance - (first.diameter + second.diameter) / 2;
}

it('never overlaps two bubbles', async () => {
  await fc.assert(
    fc.asyncProperty(layoutInputs, async ({ texts, width, fontScale }) => {
      const { frames } = layOutBubbles(texts, width, fontScale);
      frames.forEach((frame, index) => {
        for (const other of frames.slice(0, index)) expect(getGap(frame, other)).toBeGreaterThan(0);
      });
    }),
    { seed: SEED },
  );
});

it('keeps every bubble inside the card', async () => {
  await fc.assert(
    fc.asyncProperty(layoutInputs, async ({ texts, width, fontScale }) => {
      for (const { left, top, diameter } of layOutBubbles(texts, width, fontScale).frames) {
        expect(Math.min(left, top, width - left - diameter)).toBeGreaterThan(-0.01);
      }
    }),
    { seed: SEED },
  );
});

it('fits six short items into two rows at 320 dp', () => {
  const { height } = layOutBubbles(Array(6).fill('Book two facials'), NARROW_WIDTH, 1);
  expect(height).toBeLessThan(200);
});

it('grows the bubble instead of shrinking 60 characters below 12 dp', () => {
  const text = 'Ask Marguerite whether Wednesday works for her bridal party.';
  const [frame] = layOutBubbles(Array(6).fill(text), NARROW_WIDTH, 1).frames;
  expect(frame?.fontSize).toBeGreaterThanOrEqual(12);
  expect(frame?.diameter).toBeGreaterThan(115);
});

import type { ConfettiProps } from '../../src/device/confetti';

const PIECE_COUNT = 80;

function startFalling(piece: HTMLDivElement | null): void {
  if (!piece) return;
  const left = `${Math.random() * 100}%`;
  piece.animate(
    { left: [left, left], top: ['-5%', '100%'], rotate: ['0deg', `${Math.random() * 1080}deg`] },
    { duration: 3_000 + Math.random() * 2_000, delay: Math.random() * 2_000 - 1_000 },
  );
}

/** react-native-confetti-cannon always requests the native driver, which a browser does not have. */
export function BrowserConfetti({ colors }: ConfettiProps) {
  return Array.from({ length: PIECE_COUNT }, (_, index) => (
    <div
      key={index}
      ref={startFalling}
      style={{
        position: 'absolute',
        top: '100%',
        width: 12,
        height: 7,
        borderRadius: 2,
        background: colors[index % colors.length],
      }}
    />
  ));
}

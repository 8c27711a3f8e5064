import { createNoise2D } from 'simplex-noise';
import { type Dice, times } from './dice';

export const WIDTH = 1600;
export const HEIGHT = 1200;

export function blend(from: string, to: string, share: number): string {
  const channel = (color: string, at: number): number => parseInt(color.slice(at, at + 2), 16);
  return `#${[1, 3, 5]
    .map((at) =>
      Math.round(channel(from, at) * (1 - share) + channel(to, at) * share)
        .toString(16)
        .padStart(2, '0'),
    )
    .join('')}`;
}

export function many(count: number, draw: (index: number) => string): string {
  return times(Math.round(count), draw).join('');
}

export function placed(x: number, y: number, scale: number, fill: string, shape: string): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})" fill="${fill}">${shape}</g>`;
}

export function skyline(dice: Dice, level: number, rise: number, roughness: number): (x: number) => number {
  const noise = createNoise2D(dice.next);
  return (x) =>
    level - rise * (noise(x / 1100, 0) + roughness * (0.45 * noise(x / 330, 5) + 0.14 * noise(x / 110, 9)));
}

export function land(top: (x: number) => number, fill: string, bottom = HEIGHT): string {
  return `<path d="M0 ${bottom}${many(WIDTH / 16 + 1, (step) => `L${step * 16} ${Math.min(bottom, top(step * 16))}`)}V${bottom}z" fill="${fill}"/>`;
}

// Shapes stand on their origin and are about 100 high.
export const PINE = '<path d="M0-100-13-68h6l-14 28h8l-15 30h25v16h6v-16h25l-15-30h8L7-68h6z"/>';
export const BENCH =
  '<path d="M-80-84H80v13H-80zM-80-66H80v13H-80zM-88-42H88v10H-88zM-68-84h8V8h-8zM60-84h8V8h-8z"/>';
export const SITTER =
  '<circle cy="-124" r="14"/><path d="M-22-40v-44q0-24 22-24t22 24v44zM-16-40h11V0h-11zM5-40h11V0H5z"/>';
export const RAILING = `<path d="M-400-62H400v6H-400zM-400-32H400v4H-400z"/>${many(11, (post) => `<rect x="${post * 80 - 404}" y="-70" width="8" height="130" rx="3"/>`)}`;
export const BOAT = '<path d="M-50-12H54L38 4H-38zM0-110V-18H44zM-6-92V-18H-38z"/>';
export const BIRD = '<path d="M-20-6Q-8-12 0 0 8-12 20-6 8-6 0 5-8-6-20-6z"/>';
export const LAMP =
  '<circle cy="-232" r="110" fill="url(#lamplight)"/><path d="M-3-215h6V-30l5 6V10H-8V-24l5-6zM-19-248 0-264l19 16z"/><path d="M-15-248h30l-6 33H-9z" fill="#FFF1BF"/>';

export function leafyTree(dice: Dice, trunk: string, shade: string, light: string): string {
  const clump = (lift: number, fill: string, count: number, size: number): string =>
    many(count, () => {
      const [angle, reach] = [dice.between(0, 6.3), Math.sqrt(dice.next())];
      return `<circle cx="${Math.cos(angle) * reach * (32 - lift)}" cy="${Math.sin(angle) * reach * (21 - lift / 2) - 68 - lift}" r="${dice.between(0.6, 1) * size}" fill="${fill}"/>`;
    });
  return `<path d="M-5 8Q-1-20-3-36l-15-20 3-2L0-42l12-20 3 2L3-34Q2-14 6 8z" fill="${trunk}"/>${clump(0, shade, 46, 12)}${clump(5, blend(shade, light, 0.5), 30, 8)}${clump(11, light, 18, 5)}`;
}

export function rooftops(dice: Dice): string {
  return many(22, (index) => {
    const [x, height] = [index * 30 - 330, dice.between(24, 62) + (index % 9 === 5 ? 70 : 0)];
    const window = dice.chance(0.7)
      ? `<rect x="${x + 11}" y="${10 - height}" width="6" height="9" fill="#FFE9A8"/>`
      : '';
    return `<path d="M${x} 90V${-height}l15 ${height > 80 ? -64 : -16} 15 ${height > 80 ? 64 : 16}V90z"/>${window}`;
  });
}

export function cloud(dice: Dice): string {
  return `<g opacity="${dice.between(0.25, 0.55)}">${many(3, (row) => `<rect x="${dice.between(-170, -40)}" y="${row * 17}" width="${dice.between(150, 330)}" height="22" rx="11"/>`)}</g>`;
}

export function tuft(dice: Dice): string {
  return many(5, () => {
    const lean = dice.between(-26, 26);
    return `<path d="M-3 6Q${lean / 4} -24 ${lean} ${dice.between(-62, -30)}Q${lean / 4 + 4} -20 4 6z"/>`;
  });
}

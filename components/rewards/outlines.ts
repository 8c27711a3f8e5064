// SVG path data for the simple shapes that badges are built from. Joining two strings draws both.

export function oval(x: number, y: number, across: number, down: number): string {
  return `M${x - across} ${y}a${across} ${down} 0 1 1 ${2 * across} 0a${across} ${down} 0 1 1 ${-2 * across} 0z`;
}

export function disc(x: number, y: number, radius: number): string {
  return oval(x, y, radius, radius);
}

export function box(x: number, y: number, width: number, height: number, radius: number): string {
  const corner = (right: number, down: number): string =>
    `a${radius} ${radius} 0 0 1 ${right * radius} ${down * radius}`;
  const [across, tall] = [width - 2 * radius, height - 2 * radius];
  return `M${x + radius} ${y}h${across}${corner(1, 1)}v${tall}${corner(-1, 1)}h${-across}${corner(-1, -1)}v${-tall}${corner(1, -1)}z`;
}

/** The point `radius` away from a centre, at a share of a full turn clockwise from the top. */
export function around(x: number, y: number, radius: number, turn: number): [x: number, y: number] {
  const angle = turn * 2 * Math.PI;
  const rounded = (value: number): number => Math.round(value * 100) / 100;
  return [rounded(x + radius * Math.sin(angle)), rounded(y - radius * Math.cos(angle))];
}

export function star(x: number, y: number, radius: number, points = 5, waist = 0.48): string {
  const corners = Array.from({ length: 2 * points }, (_, index) =>
    around(x, y, index % 2 ? radius * waist : radius, index / (2 * points)),
  );
  return `M${corners.join('L')}z`;
}

export function sparkle(x: number, y: number, radius: number): string {
  return star(x, y, radius, 4, 0.3);
}

export function rays(x: number, y: number, radius: number, count: number): string {
  return Array.from({ length: count }, (_, index) => {
    const edges = [-0.25, 0.25].map((side) => around(x, y, radius, (index + side) / count));
    return `M${x} ${y}L${edges.join('L')}z`;
  }).join('');
}

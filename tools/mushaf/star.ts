// The eight-pointed star, two squares laid over each other, as SVG path data around the origin.
export function star(radius: number): string {
  const notch = (radius * Math.SQRT1_2) / Math.cos(Math.PI / 8);
  const corners = Array.from({ length: 16 }, (_, index) => {
    const [reach, angle] = [index % 2 ? notch : radius, (index * Math.PI) / 8];
    return `${(reach * Math.cos(angle)).toFixed(2)} ${(reach * Math.sin(angle)).toFixed(2)}`;
  });
  return `M${corners.join('L')}Z`;
}

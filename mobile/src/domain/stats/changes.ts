/** Returns an arrow and the size of `change`, or null if it rounds to zero. */
export function formatChange(
  change: number,
  formatValue: (value: number) => string,
): string | null {
  const magnitude = formatValue(Math.abs(change));
  return magnitude === formatValue(0) ? null : `${change > 0 ? '↑' : '↓'} ${magnitude}`;
}

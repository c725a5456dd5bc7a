/** Both indexes are inclusive. */
interface Segment {
  startIndex: number;
  endIndex: number;
}

/** Returns the runs of consecutive values that are not null. */
export function listSegments(values: readonly (number | null)[]): Segment[] {
  const segments: Segment[] = [];
  values.forEach((value, index) => {
    if (value === null) return;
    const lastSegment = segments.at(-1);
    if (lastSegment?.endIndex === index - 1) lastSegment.endIndex = index;
    else segments.push({ startIndex: index, endIndex: index });
  });
  return segments;
}

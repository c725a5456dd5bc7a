const CM_PER_INCH = 2.54;
export const INCHES_PER_FOOT = 12;

export interface FeetAndInches {
  feet: number;
  inches: number;
}

/** Rounds to a whole inch. */
export function convertToFeetAndInches(heightCm: number): FeetAndInches {
  const totalInches = Math.round(heightCm / CM_PER_INCH);
  return { feet: Math.floor(totalInches / INCHES_PER_FOOT), inches: totalInches % INCHES_PER_FOOT };
}

export function convertToCm({ feet, inches }: FeetAndInches): number {
  return (feet * INCHES_PER_FOOT + inches) * CM_PER_INCH;
}

/** Narrows a range in centimetres to the whole inches that are inside it. */
export function narrowToWholeInches(range: { minimum: number; maximum: number }) {
  return {
    minimum: Math.ceil(range.minimum / CM_PER_INCH) * CM_PER_INCH,
    maximum: Math.floor(range.maximum / CM_PER_INCH) * CM_PER_INCH,
  };
}

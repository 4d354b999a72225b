const MAX_SECTION_COUNT = 4;
const STEP_FACTORS = [1, 2, 5, 10];

export interface AxisScale {
  /** 1, 2 or 5 times a power of ten, and at least 1. */
  step: number;
  positiveSectionCount: number;
  negativeSectionCount: number;
}

/** Returns an axis with round labels that includes zero and all of `values`. */
export function getAxisScale(values: readonly number[]): AxisScale {
  const maximum = Math.max(0, ...values);
  const minimum = Math.min(0, ...values);
  const minimumStep = Math.max(1, (maximum - minimum) / MAX_SECTION_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minimumStep));
  const step = magnitude * STEP_FACTORS.find(factor => factor * magnitude >= minimumStep)!;
  return {
    step,
    positiveSectionCount: Math.max(1, Math.ceil(maximum / step)),
    negativeSectionCount: Math.ceil(Math.abs(minimum) / step),
  };
}

/** The marker that backend/benchmarks/app.py looks for at the start of a line of output. */
const FIGURE_PREFIX = 'FIGURE ';

interface Measurement {
  name: string;
  value: number;
  unit: string;
  /** The highest acceptable value. */
  target?: number;
}

/** Prints one line with the fields of `evaluation.figures.Figure`. */
export function reportFigure({ name, value, unit, target }: Measurement): void {
  const figure = {
    name,
    value: Math.round(value * 10) / 10,
    unit,
    target: target ?? null,
    meets_target: target === undefined ? null : value <= target,
  };
  process.stdout.write(`\n${FIGURE_PREFIX}${JSON.stringify(figure)}\n`);
}

/** The nearest-rank percentile; `fraction` is from 0 to 1. */
export function computePercentile(values: readonly number[], fraction: number): number {
  const sortedValues = [...values].sort((left, right) => left - right);
  const value = sortedValues[Math.max(Math.ceil(fraction * values.length) - 1, 0)];
  if (value === undefined) throw new Error('values is empty.');
  return value;
}

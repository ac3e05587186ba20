/** Keeps a flat series drawable, and a negligible move from filling the chart. */
const MIN_SPAN_RATIO = 0.002;

/** Returns the bounds of the price axis. Chart coordinates are the only floats among prices. */
export function getPriceDomain(prices: number[]): [number, number] {
  const low = Math.min(...prices);
  const high = Math.max(...prices);
  const margin = Math.max(high * MIN_SPAN_RATIO - (high - low), 0) / 2;
  return [low - margin, high + margin];
}

/** Gives every label of a scale the fraction digits that `step` needs: $95,000, $212.50, $0.0000124. */
export function formatScaleLabel(price: number, step: number): string {
  // `step` is a difference of floats, so 0.1 can arrive as 0.0999….
  const stepDigits = -Math.floor(Math.log10(Number(step.toPrecision(1))));
  const fractionDigits = stepDigits > 0 ? Math.max(stepDigits, 2) : 0;
  return `$${price.toLocaleString('en-US', {
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  })}`;
}

/**
 * Caches `compute` by the identity of its argument, which must be immutable. Every swipe walks the
 * whole Stack, so what it derives from each card is computed only once.
 */
export function memoizeByIdentity<Input extends object, Output>(
  compute: (input: Input) => Output,
): (input: Input) => Output {
  const outputs = new WeakMap<Input, Output>();
  return (input) => {
    let output = outputs.get(input);
    if (output === undefined) {
      output = compute(input);
      outputs.set(input, output);
    }
    return output;
  };
}

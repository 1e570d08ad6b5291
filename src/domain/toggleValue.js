/** Returns `values` without `value` if they include it, otherwise with `value` appended. */
export function toggleValue(values, value) {
  return values.includes(value) ? values.filter((entry) => entry !== value) : [...values, value];
}

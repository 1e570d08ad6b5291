export function getItemName({ brand, model }) {
  return `${brand} ${model}`;
}

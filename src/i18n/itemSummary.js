/** One line that tells similar items apart: "Aug 2021 · 41,000 km" or "Steel · Excellent". */
export function formatItemSummary(item, t, formatters) {
  const parts =
    item.category === 'car'
      ? [
          formatters.formatMonth(item.carDetails.regMonth),
          t('common:mileage', { mileageKm: item.carDetails.mileageKm }),
        ]
      : [
          item.materials.map(formatters.formatMaterial).join(t('common:listSeparator')),
          t(`common:condition.${item.condition}`),
        ];
  return parts.filter(Boolean).join(' · ');
}

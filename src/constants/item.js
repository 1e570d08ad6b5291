export const CATEGORIES = ['car', 'bag', 'jewellery', 'watch', 'other'];
export const CONDITIONS = ['new', 'excellent', 'good', 'fair', 'poor'];
export const BOX_CONTENTS = ['box', 'dustBag', 'receipt', 'certificate', 'cards', 'strap'];

export const MAX_OWN_PRICE = 10_000_000_000;
export const MAX_MILEAGE_KM = 2_000_000;
export const MAX_TEXT_LENGTH = 80;
export const MAX_NOTES_LENGTH = 1000;
export const MAX_MATERIAL_COUNT = 10;
export const MAX_PHOTO_COUNT = 8;
export const PHOTO_SIZE_PX = 1600;

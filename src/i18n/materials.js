import chineseNames from './locales/zh/materials.json';

// Not i18next keys: a material is free text, in which "." and ":" are no separators.
const NAMES_BY_LANGUAGE = { en: new Map(), zh: new Map(Object.entries(chineseNames)) };

/** The name of a starter `material`, which is stored in English. Any other value is unchanged. */
export function translateMaterial(material, language) {
  return NAMES_BY_LANGUAGE[language].get(material) ?? material;
}

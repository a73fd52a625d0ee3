import en from './en/index.js';
import hi from './hi/index.js';

/** The texts in the shape that i18next takes. The Hindi is model-translated. */
export const resources = { en: { translation: en }, hi: { translation: hi } };

/** Each language under its own name. */
export const LANGUAGES = { en: 'English', hi: 'हिन्दी' };

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { resources } from '@/locales';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
	resources,
	lng: 'en',
	fallbackLng: 'en',
	interpolation: { escapeValue: false },
});

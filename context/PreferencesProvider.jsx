import { getLocales } from 'expo-localization';
import { createContext, useContext, useEffect, useState } from 'react';

import { useDevice } from '@/context/DeviceProvider';
import { i18n } from '@/context/i18n';
import { LANGUAGES } from '@/locales';

const KEY = 'preferences';

const PreferencesContext = createContext({ theme: 'system' });

const phoneLanguage = () =>
	getLocales().find(({ languageCode }) => languageCode in LANGUAGES)?.languageCode ?? 'en';

async function restore(storage) {
	const stored = JSON.parse(await storage.getItem(KEY).catch(() => null));
	const preferences = { language: phoneLanguage(), theme: 'system', ...stored };
	await i18n.changeLanguage(preferences.language);
	return preferences;
}

/** Keeps the phone's language and theme, which outlast a sign-out. */
export function PreferencesProvider({ children }) {
	const { storage } = useDevice();
	const [preferences, setPreferences] = useState(null);

	useEffect(() => {
		restore(storage).then(setPreferences);
	}, [storage]);

	function prefer(change) {
		const next = { ...preferences, ...change };
		setPreferences(next);
		i18n.changeLanguage(next.language);
		// On a full phone the choice still holds until the app closes.
		storage.multiSet([[KEY, JSON.stringify(next)]]).catch(() => {});
	}

	if (!preferences) return null;
	return <PreferencesContext value={{ ...preferences, prefer }}>{children}</PreferencesContext>;
}

/** `{ language, theme, prefer(change) }`; `theme` is `system`, `light` or `dark`. */
export const usePreferences = () => useContext(PreferencesContext);

import { useTranslation } from 'react-i18next';

import { Chips } from '@/components/ui/Chips';
import { usePreferences } from '@/context/PreferencesProvider';
import { LANGUAGES } from '@/locales';

const LANGUAGE_OPTIONS = Object.entries(LANGUAGES).map(([value, label]) => ({ value, label }));
const THEMES = ['system', 'light', 'dark'];

/** Each language under its own name. */
export function LanguageSwitch() {
	const { t } = useTranslation();
	const { language, prefer } = usePreferences();
	return (
		<Chips
			fill
			label={t('more.language')}
			options={LANGUAGE_OPTIONS}
			value={language}
			onChange={(chosen) => prefer({ language: chosen })}
		/>
	);
}

/** Light, dark, or as the phone is set. */
export function ThemeSwitch() {
	const { t } = useTranslation();
	const { theme, prefer } = usePreferences();
	const options = THEMES.map((value) => ({ value, label: t(`more.themes.${value}`) }));
	return (
		<Chips
			fill
			label={t('more.theme')}
			options={options}
			value={theme}
			onChange={(chosen) => prefer({ theme: chosen })}
		/>
	);
}

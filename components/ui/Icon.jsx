import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';

import { useTheme } from '@/context/ThemeProvider';

/** The icons' font, to load at start-up. */
export const ICON_FONT = MaterialCommunityIcons.font;

/** A Material Community icon in a palette colour. It is never read aloud, so put a word by it. */
export const Icon = memo(function Icon({ name, color = 'muted', size = 24 }) {
	const { colors } = useTheme();
	return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
});

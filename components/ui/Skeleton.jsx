import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

/** Grey cards that hold the place of what is loading. */
export function Skeleton({ rows = 4 }) {
	const { t } = useTranslation();
	return (
		<View accessible role="progressbar" aria-label={t('common.loading')} className="gap-2">
			{Array.from({ length: rows }, (_, index) => (
				<View key={index} className="gap-3 rounded-card bg-card p-4">
					<View className="h-4 w-3/5 rounded bg-pressed" />
					<View className="h-4 w-2/5 rounded bg-pressed" />
				</View>
			))}
		</View>
	);
}

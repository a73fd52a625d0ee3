import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '@/components/ui';

export default function NotFoundScreen() {
	const { t } = useTranslation();
	const router = useRouter();
	return (
		<Screen title={t('common.appName')}>
			<EmptyState
				icon="map-marker-question-outline"
				title={t('common.noSuchScreen')}
				action={{ label: t('common.goHome'), onPress: () => router.dismissTo('/') }}
			/>
		</Screen>
	);
}

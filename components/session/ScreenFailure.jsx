import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

/** Says that something broke and that nothing saved is lost. */
export function Failure({ retry }) {
	const { t } = useTranslation();
	return (
		<EmptyState
			tone="danger"
			icon="alert-circle-outline"
			title={t('common.failure.title')}
			message={t('common.failure.message')}
			action={{ label: t('common.retry'), onPress: retry }}
		/>
	);
}

/** Stands in for one screen that threw. The back button or the tabs still lead away from it. */
export function ScreenFailure({ retry }) {
	const { t } = useTranslation();
	return (
		<Screen title={t('common.appName')}>
			<Failure retry={retry} />
		</Screen>
	);
}

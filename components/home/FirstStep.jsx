import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ENTITY_ICONS } from '@/components/records';
import { Banner } from '@/components/ui';
import { useRecords } from '@/hooks/useRecords';
import { useSetup } from '@/hooks/useSetup';
import { useSyncStatus } from '@/hooks/useSync';
import { firstStep } from '@/lib/firstStep';

const STEPS = {
	firstSync: { icon: 'cloud-download-outline' },
	needsSignal: { icon: 'wifi-off', tone: 'warning' },
	noVillage: { icon: 'map-marker-question-outline', tone: 'warning' },
	addVillages: { icon: 'map-marker-plus-outline', href: '/admin' },
	addHousehold: { icon: ENTITY_ICONS.household, href: '/edit/household' },
};

const hasAny = ({ length }) => length > 0;

/** Says what to do next during a first sync, with no village, and in an empty project. */
export function FirstStep() {
	const { t } = useTranslation();
	const router = useRouter();
	const step = firstStep(useSetup(), {
		hasSynced: useSyncStatus(({ lastSyncedAt }) => lastSyncedAt !== null),
		isSyncing: useSyncStatus(({ running, online, problem }) => running || (online && !problem)),
		hasHouseholds: useRecords('household', {}, { select: hasAny }).data ?? true,
	});
	if (!step) return null;
	const { href, ...look } = STEPS[step];
	const text = (part) => t(`home.steps.${step}.${part}`);
	return (
		<Banner
			{...look}
			title={text('title')}
			message={text('message')}
			action={href && { label: text('action'), onPress: () => router.navigate(href) }}
		/>
	);
}

import { useLocalSearchParams, useRouter } from 'expo-router';
import { View } from 'react-native';

import { Dropdown, VillageFilter } from '@/components/ui';
import { useVillageOptions } from '@/hooks/useVillageOptions';

const EVERY = 'every';

/** Filters kept in the route: its `village`, and its parameter `name`, one of `options` or none. */
export function ListFilters({ name, label, allLabel, options }) {
	const router = useRouter();
	const { village, [name]: chosen } = useLocalSearchParams();
	const hasVillages = useVillageOptions({ online: true }).length > 1 || Boolean(village);
	return (
		<View className="flex-row gap-2">
			{hasVillages && (
				<View className="flex-1">
					<VillageFilter
						online
						value={village}
						onChange={(id) => router.setParams({ village: id })}
					/>
				</View>
			)}
			<View className="flex-1">
				<Dropdown
					label={label}
					options={[{ value: EVERY, label: allLabel }, ...options]}
					value={chosen || EVERY}
					onChange={(value) => router.setParams({ [name]: value === EVERY ? undefined : value })}
				/>
			</View>
		</View>
	);
}

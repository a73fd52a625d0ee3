import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Input } from '@/components/ui/Input';

/** Search as you type. `label` is also the placeholder. */
export function SearchBox({ label, value, onChange }) {
	const { t } = useTranslation();
	const name = label ?? t('common.search');
	return (
		<Input
			role="searchbox"
			label={name}
			placeholder={name}
			value={value}
			onChangeText={onChange}
			autoCapitalize="none"
			enterKeyHint="search"
			before={<Icon name="magnify" />}
			after={
				value !== '' && (
					<IconButton
						icon="close-circle"
						color="muted"
						label={t('common.clear')}
						onPress={() => onChange('')}
					/>
				)
			}
		/>
	);
}

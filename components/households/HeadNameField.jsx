import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field, RecordField } from '@/components/forms';
import { Checkbox, Group } from '@/components/ui';
import { useStoreQuery } from '@/hooks/useRecords';
import { headRenaming } from '@/lib/memberValues';
import { readFamily } from '@/lib/rosters';

function RenameOffer({ opened }) {
	const { t } = useTranslation();
	const [headName, renameHead] = useWatch({ name: ['headName', 'renameHead'] });
	const { data: members = [] } = useStoreQuery(['family', opened.id], ['member'], (store) =>
		readFamily(store, opened),
	);
	const renaming = headRenaming({ headName, renameHead }, opened, members);
	if (!renaming) return null;
	const label = t('households.form.renameHead', { name: opened.headName });
	return (
		<Field name="renameHead">
			{({ onChange }) => (
				<Group>
					<Checkbox label={label} checked={renaming.isWanted} onChange={onChange} />
				</Group>
			)}
		</Field>
	);
}

/** The head's name. It was typed once for household and member, so one edit can correct both. */
export function HeadNameField({ opened }) {
	return (
		<RecordField
			name="headName"
			autoCapitalize="words"
			below={opened && <RenameOffer opened={opened} />}
		/>
	);
}

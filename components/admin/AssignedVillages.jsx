import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field } from '@/components/forms';
import { Button, Checklist, Dropdown } from '@/components/ui';
import { groupBy, unique } from '@/lib/collections';
import { joinParts } from '@/lib/format';

function choicesOf(villages, assignedIds) {
	const options = villages
		.filter(({ id, status }) => status === 'active' || assignedIds.includes(id))
		.map(({ id, name, block, district }) => ({
			value: id,
			label: name,
			detail: joinParts(block, district),
		}));
	return { options, byBlock: groupBy(options, ({ detail }) => detail) };
}

function WholeBlocks({ byBlock, value, onChange }) {
	const { t } = useTranslation();
	const blocks = [...byBlock.keys()].sort().map((block) => ({
		value: block,
		label: block,
		detail: t('admin.users.villageCount', { count: byBlock.get(block).length }),
	}));
	const tick = (block) =>
		onChange(unique([...value, ...byBlock.get(block).map((option) => option.value)]));
	return (
		<View className="flex-row items-center gap-1">
			<View className="flex-1">
				<Dropdown
					label={t('admin.villages.block')}
					placeholder={t('admin.users.wholeBlock')}
					options={blocks}
					onChange={tick}
				/>
			</View>
			<Button variant="plain" label={t('admin.users.untickAll')} onPress={() => onChange([])} />
		</View>
	);
}

/** A user's villages, ticked singly or a block at a time. A retired one shows only if she has it. */
export function AssignedVillages({ villages, assignedIds }) {
	const { t } = useTranslation();
	const label = t('admin.villages.title');
	const { options, byBlock } = useMemo(
		() => choicesOf(villages, assignedIds),
		[villages, assignedIds],
	);
	return (
		<Field name="villageIds" label={label}>
			{({ value, onChange }) => (
				<>
					{byBlock.size > 1 && <WholeBlocks {...{ byBlock, value, onChange }} />}
					<Checklist
						{...{ label, options, value, onChange }}
						allLabel={byBlock.size === 1 ? t('common.allVillages') : undefined}
						emptyText={t('admin.users.addVillagesFirst')}
					/>
				</>
			)}
		</Field>
	);
}

import { useCallback } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormParts } from '@/components/forms/Form';
import { MemberFields } from '@/components/households/MemberFields';
import { PersonRow } from '@/components/households/PersonRow';
import { Button, Group, Text } from '@/components/ui';
import { useConfirm } from '@/context/DialogProvider';
import { joinParts } from '@/lib/format';
import { hasTyping, likelySex } from '@/lib/memberValues';

/** One person in a new household's form: her fields, or one line for the `folded` record. */
export function JoiningMember({ index, isHead, folded, onUnfold, onRemove, ...fields }) {
	const { t } = useTranslation();
	const { getValues, setValue } = useFormContext();
	const { places } = useFormParts();
	const confirm = useConfirm();
	const path = `members.${index}`;
	const notePlace = useCallback((view) => places.setFrame(path, view), [places, path]);
	const name = useWatch({ name: isHead ? 'headName' : `${path}.name` });
	const title = isHead
		? t('households.form.head')
		: t('households.form.memberNumber', { number: index + 1 });

	async function remove() {
		const question = {
			title: t('households.form.removeTitle', { name: name || title }),
			message: t('households.form.removeMessage'),
			label: t('households.form.remove'),
			destructive: true,
		};
		if (!hasTyping(getValues(path)) || (await confirm(question))) onRemove();
	}

	function offerSex(relation) {
		const sex = getValues(`${path}.sex`) ?? likelySex(relation, getValues('members'));
		if (sex) setValue(`${path}.sex`, sex, { shouldValidate: true });
	}

	if (folded) {
		return (
			<Group>
				<PersonRow icon="check" tone="success" member={{ ...folded, name }} onPress={onUnfold} />
			</Group>
		);
	}
	return (
		<View ref={notePlace} collapsable={false} role="group" aria-label={title} className="gap-4">
			<View className="-mb-1 flex-row items-center rounded-card bg-tint-soft pl-3">
				<Text variant="strong" className="flex-1 py-2">
					{joinParts(title, isHead && name?.trim())}
				</Text>
				<Button variant="plain" label={t('households.form.remove')} onPress={remove} />
			</View>
			<MemberFields {...{ path, isHead, ...fields }} onRelation={offerSex} />
		</View>
	);
}

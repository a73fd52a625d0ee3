import { useEffect, useState } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormParts } from '@/components/forms/Form';
import { JoiningMember } from '@/components/households/JoiningMember';
import { Button, SectionHeading } from '@/components/ui';
import { useDevice } from '@/context/DeviceProvider';
import { useRules } from '@/hooks/useSetup';
import { blankMember, completeMembers } from '@/lib/memberValues';

/** The members of a new household. Adding one folds those who are complete, to keep the form short. */
export function JoiningMembers() {
	const { t } = useTranslation();
	const { newId } = useDevice();
	const { places } = useFormParts();
	const { getValues } = useFormContext();
	const rules = useRules();
	const { fields: members, append, remove } = useFieldArray({ name: 'members', keyName: 'key' });
	const [folded, setFolded] = useState([]);
	const [newest, setNewest] = useState(null);

	useEffect(() => {
		if (newest) places.scrollToFirst([newest.path]);
	}, [places, newest]);

	function add() {
		const member = blankMember(newId(), rules);
		setFolded(completeMembers(getValues(), rules));
		setNewest({ id: member.id, path: `members.${members.length}` });
		append(member, { shouldFocus: false });
	}

	function unfold(id) {
		setFolded(folded.filter((member) => member.id !== id));
		setNewest(null);
	}

	return (
		<>
			<SectionHeading title={t('households.members', { number: members.length })} />
			{members.map(({ key, id, isHead }, index) => (
				<JoiningMember
					key={key}
					index={index}
					isHead={isHead}
					hasHead={members[0].isHead}
					folded={folded.find((member) => member.id === id)}
					autoFocus={id === newest?.id}
					onUnfold={() => unfold(id)}
					onRemove={() => remove(index)}
				/>
			))}
			<Button
				variant="secondary"
				icon="account-plus-outline"
				label={t('households.member.add')}
				onPress={add}
			/>
		</>
	);
}

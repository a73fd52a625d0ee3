import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { newStoryHref } from '@/components/households/LinkedStories';
import { PersonRow } from '@/components/households/PersonRow';
import { RowSection } from '@/components/households/RowSection';
import { ENTITY_ICONS, StateTag } from '@/components/records';
import { Tag } from '@/components/ui';
import { useRecords } from '@/hooks/useRecords';
import { useRetireActions } from '@/hooks/useRetire';
import { useRules } from '@/hooks/useSetup';
import { monthOfDate } from '@/lib/dates';
import { sortMembers } from '@/lib/households';
import { editHref } from '@/lib/routes';

const FLAG_ICONS = { isTechnician: 'wrench-outline', isEntrepreneur: 'storefront-outline' };

const flagsOf = (member) => Object.keys(FLAG_ICONS).filter((flag) => member[flag]);

function MemberTags({ member }) {
	const { t } = useTranslation();
	const flags = flagsOf(member);
	const isUnsent = member.syncState !== 'synced';
	if (!isUnsent && flags.length === 0) return null;
	return (
		<View className="flex-row flex-wrap gap-1.5">
			{isUnsent && <StateTag state={member.syncState} />}
			{flags.map((flag) => (
				<Tag key={flag} tone="info" icon={FLAG_ICONS[flag]} label={t(`records.field.${flag}`)} />
			))}
		</View>
	);
}

function MemberRow({ member }) {
	const { t } = useTranslation();
	const router = useRouter();
	const retireActions = useRetireActions();
	const month = monthOfDate(useRules().today);
	const link = (text, icon, href) => ({
		label: t(text),
		icon,
		onPress: () => router.navigate(href),
	});
	const edit = link('common.edit', 'pencil-outline', editHref('member', member));
	const entryHref = editHref('entry', { toolCode: 'technician', subjectId: member.id, month });
	const actions = [
		edit,
		flagsOf(member).length > 0 && link('records.entity.entry', ENTITY_ICONS.entry, entryHref),
		link('households.profile.addStory', ENTITY_ICONS.story, newStoryHref('member', member)),
		member.updatedAt && link('households.profile.history', 'history', `/history/${member.id}`),
		...retireActions('member', member),
	].filter(Boolean);
	return (
		<PersonRow member={member} onPress={edit.onPress} actions={actions}>
			<MemberTags member={member} />
		</PersonRow>
	);
}

/** A household's members, each with what can be done for her. */
export function HouseholdMembers({ household }) {
	const { t } = useTranslation();
	const router = useRouter();
	const { id: householdId, villageId } = household;
	const query = useRecords(
		'member',
		{ villageId, where: { householdId } },
		{ select: sortMembers },
	);
	return (
		<RowSection
			title={t('households.members', { number: query.data?.length ?? '…' })}
			owner={household}
			add={{
				label: t('households.member.add'),
				onPress: () => router.navigate({ pathname: '/edit/member', params: { householdId } }),
			}}
			query={query}
			emptyText={t('households.profile.noMembers')}
			renderRow={(member) => <MemberRow key={member.id} member={member} />}
		/>
	);
}

import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { RowSection } from '@/components/households/RowSection';
import { RecordTags } from '@/components/records';
import { Row } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useStoreQuery } from '@/hooks/useRecords';
import { indexById } from '@/lib/collections';
import { joinParts } from '@/lib/format';
import { readFamily } from '@/lib/rosters';

/** The address of the form for a new case story about a record. */
export const newStoryHref = (linkedType, { id }) => ({
	pathname: '/edit/story',
	params: { linkedType, linkedId: id },
});

async function readStories(store, record) {
	const members = indexById(await readFamily(store, record));
	// A story stays in its village when its household's is corrected.
	return (await store.list('story'))
		.filter(({ linkedId }) => linkedId === record.id || members.has(linkedId))
		.sort((a, b) => b.date.localeCompare(a.date))
		.map((story) => ({ story, memberName: members.get(story.linkedId)?.name }));
}

/** The case stories about a collective, or about a household and its members, newest first. */
export function LinkedStories({ entity, record }) {
	const { t } = useTranslation();
	const format = useFormat();
	const router = useRouter();
	const query = useStoreQuery(
		['linkedStories', record.id, record.villageId],
		['story', 'member'],
		(store) => readStories(store, record),
	);
	return (
		<RowSection
			title={t('records.tool.story')}
			owner={record}
			add={{
				label: t('households.profile.addStory'),
				onPress: () => router.navigate(newStoryHref(entity, record)),
			}}
			query={query}
			emptyText={t('households.profile.noStories')}
			renderRow={({ story, memberName }) => (
				<Row
					key={story.id}
					title={story.title}
					subtitle={joinParts(memberName, format.date(story.date))}
					onPress={() => router.navigate(`/record/story/${story.id}`)}
				>
					<RecordTags entity="story" record={story} />
				</Row>
			)}
		/>
	);
}

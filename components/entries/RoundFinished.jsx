import { ScrollView } from 'react-native';

import { Sheet } from '@/components/forms';
import { Button, EmptyState } from '@/components/ui';
import { ActionBar } from '@/components/ui/ActionBar';
import { useGoBack } from '@/hooks/useGoBack';
import { useWords } from '@/hooks/useWords';

/** Where "Save and next" ends. If only a village is done, it offers the `next` subject elsewhere. */
export function RoundFinished({ toolCode, month, villageId, next, onNext }) {
	const { t, format, nameOf } = useWords('entry');
	const goBack = useGoBack();
	return (
		<Sheet title={t(`records.tool.${toolCode}`)}>
			<ScrollView contentContainerClassName="grow pb-24">
				<EmptyState
					icon="check-bold"
					tone="success"
					title={t('entries.finished.title', { month: format.month(month) })}
					message={
						villageId
							? t('entries.finished.village', { village: nameOf(villageId) })
							: t('entries.finished.everywhere')
					}
				/>
			</ScrollView>
			<ActionBar>
				{next && (
					<Button
						label={t('entries.finished.elsewhere', { village: nameOf(next.villageId) })}
						onPress={() => onNext(next)}
					/>
				)}
				<Button
					variant={next ? 'secondary' : 'primary'}
					label={t('common.done')}
					onPress={goBack}
				/>
			</ActionBar>
		</Sheet>
	);
}

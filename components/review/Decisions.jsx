import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Form, LongTextField } from '@/components/forms';
import { Button } from '@/components/ui';
import { useFormCore } from '@/hooks/useFormCore';
import { useLeaveQuestion } from '@/hooks/useLeaveQuestion';
import { isComplete } from '@/lib/reviewing';
import { canReview, returnSchema } from '@/schemas/review';

// The record stays in sight above the keyboard, however long the comment grows.
const COMMENT_SIZE = { maxHeight: 112 };

function ReturnForm({ form, busy, onReturn, onCancel }) {
	const { t } = useTranslation();
	return (
		<Form form={form}>
			<LongTextField name="comment" label={t('review.comment')} style={COMMENT_SIZE} autoFocus />
			<View className="flex-row flex-wrap gap-2">
				<Button variant="plain" label={t('common.cancel')} onPress={onCancel} />
				<Button
					className="grow"
					label={t('review.sendBack')}
					busy={busy}
					onPress={() => form.submit(onReturn)}
				/>
			</View>
		</Form>
	);
}

/**
 * The buttons for what a reviewer can do to an item. `act(action, comment?)` does it, and
 * `decision` is its mutation. A typed comment outlasts a refusal and a change of mind.
 */
export function Decisions({ item, decision, act }) {
	const { t } = useTranslation();
	const [returning, setReturning] = useState(false);
	const form = useFormCore({ resolver: zodResolver(returnSchema), defaultValues: { comment: '' } });
	useLeaveQuestion(
		form.formState.isDirty && returning && !decision.isPending && !decision.isSuccess,
	);

	const button = (action, props) =>
		canReview(action, item.record) && (
			<Button
				className="grow"
				label={t(`review.action.${action}`)}
				busy={decision.isPending && decision.variables.action === action}
				onPress={() => act(action)}
				{...props}
			/>
		);

	if (returning && canReview('return', item.record)) {
		return (
			<ReturnForm
				form={form}
				busy={decision.isPending}
				onReturn={({ comment }) => act('return', comment)}
				onCancel={() => setReturning(false)}
			/>
		);
	}
	return (
		<View className="flex-row flex-wrap gap-2">
			{button('return', {
				variant: 'secondary',
				icon: 'undo-variant',
				onPress: () => setReturning(true),
			})}
			{button('approve', { icon: 'check', disabled: !isComplete(item) })}
			{button('restore', { icon: 'restore' })}
		</View>
	);
}

import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/context/DialogProvider';

/** Asks before a form with typing in it closes, until the returned function is called. */
export function useLeaveQuestion(isDirty) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const confirm = useConfirm();
	const isFree = useRef(false);
	usePreventRemove(isDirty, async ({ data }) => {
		const question = {
			title: t('forms.leave.title'),
			message: t('admin.unsaved'),
			label: t('forms.leave.action'),
			destructive: true,
		};
		if (isFree.current || (await confirm(question))) navigation.dispatch(data.action);
	});
	return () => {
		isFree.current = true;
	};
}

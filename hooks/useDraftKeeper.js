import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { toast } from '@/components/ui/Toast';
import { useConfirm } from '@/context/DialogProvider';
import { i18n } from '@/context/i18n';
import { useWorkspace } from '@/context/WorkspaceProvider';
import { createDraftKeeper } from '@/lib/draftKeeper';

function follow(keeper, subscribe, getValues) {
	keeper.note(getValues());
	const unsubscribe = subscribe({
		formState: { values: true },
		callback: ({ values }) => keeper.note(values),
	});
	const leaving = AppState.addEventListener('change', keeper.flush);
	return () => {
		unsubscribe();
		leaving.remove();
		keeper.flush().then(() => keeper.hasDraft() && toast(i18n.t('forms.draft.kept'), 'info'));
	};
}

/** Keeps an opened form's typing as a draft. While that fails, leaving the form asks first. */
export function useDraftKeeper(entity, opening, { subscribe, getValues }) {
	const { t } = useTranslation();
	const { store } = useWorkspace();
	const navigation = useNavigation();
	const confirm = useConfirm();
	const [isKept, setKept] = useState(true);
	const keeper = useMemo(
		() =>
			opening && !opening.readOnly ? createDraftKeeper(store, entity, opening, setKept) : null,
		[store, entity, opening],
	);

	useEffect(
		() => (keeper ? follow(keeper, subscribe, getValues) : undefined),
		[keeper, subscribe, getValues],
	);

	usePreventRemove(!isKept && keeper !== null, async ({ data }) => {
		const question = {
			title: t('forms.leave.title'),
			message: t('forms.leave.message'),
			label: t('forms.leave.action'),
			destructive: true,
		};
		if ((await keeper.flush()) || (await confirm(question))) navigation.dispatch(data.action);
	});

	return { keeper, isKept };
}

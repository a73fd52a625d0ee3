import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/context/DialogProvider';
import { useWorkspace } from '@/context/WorkspaceProvider';
import { ageOf } from '@/lib/ages';
import { likelyDuplicates } from '@/lib/duplicates';
import { joinParts } from '@/lib/format';
import { ownName } from '@/lib/recordText';
import { editHref } from '@/lib/routes';

const MOST_SHOWN = 3;

const hrefOf = (entity, record) =>
	entity === 'member' ? editHref(entity, record) : `/${entity}/${record.id}`;

/**
 * A form's `beforeSave` that warns of a likely duplicate in the village, or for a member in the
 * household. The other record opens on top of the form, so looking at it loses no typing.
 */
export function useDuplicateWarning(entity) {
	const { t } = useTranslation();
	const { store } = useWorkspace();
	const router = useRouter();
	const confirm = useConfirm();

	function describe({ record, reasons }) {
		const { hamlet, phone, birthYear } = record;
		const age = birthYear && t('forms.age', { years: ageOf(birthYear, store.rules().today) });
		const reason = t(`households.duplicate.reason.${reasons.join('_')}`);
		return `${joinParts(ownName(record), hamlet, phone, age)}\n${reason}`;
	}

	function ask(found) {
		const isOnly = found.length === 1;
		return confirm({
			title: t(`households.duplicate.${entity}`),
			message: found
				.map((one, index) => (isOnly ? describe(one) : `${index + 1}. ${describe(one)}`))
				.join('\n\n'),
			choices: [
				...found.map(({ record }, index) => ({
					label: t(`households.duplicate.${isOnly ? 'open' : 'openNumber'}`, { number: index + 1 }),
					value: record,
				})),
				{ label: t('households.duplicate.saveAnyway'), value: true, variant: 'secondary' },
			],
		});
	}

	return async (record, opened) => {
		const { villageId, householdId } = record;
		const others = await store.list(entity, { villageId, where: { householdId } });
		const found = likelyDuplicates(record, others, opened).slice(0, MOST_SHOWN);
		const answer = found.length === 0 || (await ask(found));
		if (answer.id) router.push(hrefOf(entity, answer));
		return answer === true;
	};
}

import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useRules } from '@/hooks/useSetup';
import { ageOf } from '@/lib/ages';
import { joinParts } from '@/lib/format';

/** A `Row` with a member's name, role, sex and age. */
export function PersonRow({ member, ...row }) {
	const { t } = useTranslation();
	const format = useFormat();
	const { lists, today } = useRules();
	const subtitle = joinParts(
		format.option(lists.relations, member.relation),
		format.choice('sex', member.sex),
		t('forms.age', { years: ageOf(member.birthYear, today) }),
	);
	return <Row title={member.name} subtitle={subtitle} {...row} />;
}

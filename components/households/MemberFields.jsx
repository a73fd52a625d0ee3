import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CheckboxField, NumberField, RecordField } from '@/components/forms';
import { Text } from '@/components/ui';
import { useRules } from '@/hooks/useSetup';
import { ageOf, birthYearFrom } from '@/lib/ages';
import { ENTITIES } from '@/schemas/entities';

const { fields } = ENTITIES.member;

/** One box takes either, and says beside it how that was understood. */
function AgeOrYearField({ name }) {
	const { t } = useTranslation();
	const rules = useRules();
	const typed = useWatch({ name });
	const meant = birthYearFrom(typed, rules.today);
	const { data: year } = fields.birthYear.schema(rules).safeParse(meant);
	const echo = year && (
		<Text aria-live="polite" variant="muted" className="pr-3">
			{meant === typed
				? t('forms.age', { years: ageOf(year, rules.today) })
				: t('households.member.bornIn', { year })}
		</Text>
	);
	return <NumberField name={name} label={t('households.member.ageOrYear')} after={echo} />;
}

/**
 * What is asked about a person. `path` is her place in a household's form, where the name and
 * role of the one who `isHead` are known already, and one that `hasHead` offers no second.
 * `onRelation` hears of the role chosen.
 */
export function MemberFields({ path, isHead, hasHead, autoFocus, onRelation }) {
	const { t } = useTranslation();
	const roles = useRules().lists.relations.filter(({ code }) => !hasHead || code !== 'head');
	const at = (name) => (path ? `${path}.${name}` : name);
	const described = (name, options) => ({ name: at(name), field: { ...fields[name], options } });
	return (
		<>
			{!isHead && (
				<RecordField {...described('name')} autoCapitalize="words" autoFocus={autoFocus} />
			)}
			<AgeOrYearField name={at('birthYear')} />
			{!isHead && <RecordField {...described('relation', roles)} onChosen={onRelation} fill />}
			<RecordField {...described('sex')} fill />
			<View className="flex-row flex-wrap gap-2">
				{['isTechnician', 'isEntrepreneur'].map((flag) => (
					<CheckboxField
						key={flag}
						name={at(flag)}
						label={t(`records.field.${flag}`)}
						className="grow"
					/>
				))}
			</View>
		</>
	);
}

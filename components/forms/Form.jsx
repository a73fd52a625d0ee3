import { createContext, useContext, useMemo } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { useFormat } from '@/hooks/useFormat';
import { fieldLabel } from '@/lib/recordText';

const FormContext = createContext(null);

/** Joins the fields inside it to a form from `useRecordForm` or `useServerForm`. */
export function Form({ form, children }) {
	const { places, entity } = form;
	const shared = useMemo(() => ({ places, entity }), [places, entity]);
	return (
		<FormContext value={shared}>
			<FormProvider {...form}>{children}</FormProvider>
		</FormContext>
	);
}

/** `{ places, entity }` of the surrounding form. */
export const useFormParts = () => useContext(FormContext);

/** A form's fields, evenly spaced, in a view that can scroll to the first error. */
export function ScrollingForm({ form, children }) {
	const { setScroller, setContent } = form.places;
	return (
		<ScrollView ref={setScroller} keyboardShouldPersistTaps="handled">
			<View ref={setContent} collapsable={false} className="gap-4 px-4 pb-6 pt-2">
				<Form form={form}>{children}</Form>
			</View>
		</ScrollView>
	);
}

/** Why the last save failed, when no field on screen is to blame. */
export function FormProblem({ form: { problem } }) {
	const { t } = useTranslation();
	const format = useFormat();
	if (!problem) return null;
	const title = problem.field && fieldLabel(problem.field, null, { t, format });
	return <Banner tone="danger" title={title} message={format.error(problem)} />;
}

import { act, render, renderHook } from '@testing-library/react-native';

import { Field } from '@/components/forms/Field';
import { Form } from '@/components/forms/Form';
import '@/context/i18n';
import { useFormCore } from '@/hooks/useFormCore';

test('a valid submit does not re-render the control of a field', async () => {
	const renderControl = jest.fn(() => null);
	const onValid = jest.fn();
	const { result } = renderHook(() => useFormCore({ defaultValues: { headName: 'Sita Devi' } }));
	render(
		<Form form={result.current}>
			<Field name="headName">{renderControl}</Field>
		</Form>,
	);
	renderControl.mockClear();

	await act(() => result.current.submit(onValid));

	expect(onValid).toHaveBeenCalledWith({ headName: 'Sita Devi' });
	expect(renderControl).not.toHaveBeenCalled();
});

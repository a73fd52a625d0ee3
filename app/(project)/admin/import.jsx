import { ImportForm } from '@/components/importer/ImportForm';
import { ImportReport } from '@/components/importer/ImportReport';
import { useImport } from '@/hooks/useImport';

export default function ImportScreen() {
	const { form, ...steps } = useImport();
	return steps.upload ? <ImportReport {...steps} /> : <ImportForm form={form} />;
}

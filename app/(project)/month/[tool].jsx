import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Worklist } from '@/components/entries/Worklist';
import { Screen } from '@/components/ui';
import { isMonthlyTool } from '@/lib/roundReads';

export default function WorklistScreen() {
	const { t } = useTranslation();
	const { tool } = useLocalSearchParams();
	if (!isMonthlyTool(tool)) return <Redirect href="/" />;
	return (
		<Screen title={t(`records.tool.${tool}`)} scroll={false}>
			<Worklist toolCode={tool} />
		</Screen>
	);
}

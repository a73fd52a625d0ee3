import { useTranslation } from 'react-i18next';

import { FirstStep } from '@/components/home/FirstStep';
import { MonthlyRound } from '@/components/home/MonthlyRound';
import { Returned } from '@/components/home/Returned';
import { ENTITY_ICONS } from '@/components/records';
import { SyncSummary } from '@/components/sync/SyncSummary';
import { Group, Screen, SectionHeading } from '@/components/ui';
import { LinkRow } from '@/components/ui/LinkRow';
import { useDrafts } from '@/hooks/useRecords';
import { useSetup } from '@/hooks/useSetup';
import { joinParts } from '@/lib/format';
import { ACTIVITY_TOOLS, LISTED_TOOLS } from '@/lib/tools';

const iconOf = (tool) =>
	ENTITY_ICONS[tool === 'enterprise_school' ? 'cohort' : ACTIVITY_TOOLS[tool].entity];

function Drafts() {
	const { t } = useTranslation();
	const count = useDrafts().data?.length;
	if (!count) return null;
	return (
		<Group>
			<LinkRow
				href="/drafts"
				icon="file-edit-outline"
				tone="neutral"
				title={t('home.drafts', { count })}
			/>
		</Group>
	);
}

function FieldWork() {
	const { t } = useTranslation();
	return (
		<>
			<MonthlyRound />
			<SectionHeading title={t('home.tools')} />
			<Group>
				{LISTED_TOOLS.map((tool) => (
					<LinkRow
						key={tool}
						href={`/tool/${tool}`}
						icon={iconOf(tool)}
						title={t(`records.tool.${tool}`)}
					/>
				))}
			</Group>
		</>
	);
}

export default function HomeScreen() {
	const { t } = useTranslation();
	const { user, project, villages } = useSetup();
	return (
		<Screen title={t('common.appName')} subtitle={joinParts(user.name, project.name)}>
			<Returned />
			<FirstStep />
			<SyncSummary />
			<Drafts />
			{villages.length > 0 && <FieldWork />}
			<SectionHeading title={t('home.project')} />
			<Group>
				<LinkRow href="/dashboards" icon="chart-line" title={t('reports.dashboards')} />
				<LinkRow href="/reports" icon="table-large" title={t('reports.reports')} />
				{user.role === 'admin' && (
					<LinkRow href="/admin" icon="cog-outline" title={t('home.admin')} />
				)}
			</Group>
		</Screen>
	);
}

import { Redirect } from 'expo-router';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { Group, Screen, SectionHeading } from '@/components/ui';
import { LinkRow } from '@/components/ui/LinkRow';
import { useSetup } from '@/hooks/useSetup';

const PATHS_BY_HEADING = {
	team: ['villages', 'users'],
	measuring: ['indicators', 'templates', 'lists'],
	data: ['import', 'export'],
	project: ['edit/project', 'edit/clone'],
};

const ICONS = {
	villages: 'map-marker-outline',
	users: 'account-multiple-outline',
	indicators: 'chart-line',
	templates: 'table-large',
	lists: 'format-list-bulleted',
	project: 'cog-outline',
	import: 'file-import-outline',
	export: 'file-export-outline',
	clone: 'content-copy',
};

function SectionRow({ path }) {
	const { t } = useTranslation();
	const section = path.split('/').pop();
	return (
		<LinkRow icon={ICONS[section]} title={t(`admin.${section}.title`)} href={`/admin/${path}`} />
	);
}

export default function AdminScreen() {
	const { t } = useTranslation();
	const { user, project } = useSetup();
	if (user.role !== 'admin') return <Redirect href="/" />;
	return (
		<Screen title={t('admin.title')} subtitle={project.name}>
			{Object.entries(PATHS_BY_HEADING).map(([heading, paths]) => (
				<Fragment key={heading}>
					<SectionHeading title={t(`admin.headings.${heading}`)} />
					<Group>
						{paths.map((path) => (
							<SectionRow key={path} path={path} />
						))}
					</Group>
				</Fragment>
			))}
		</Screen>
	);
}

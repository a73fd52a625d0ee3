import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { listProjects } from '@/api/account';
import { switchProject } from '@/api/auth';
import { Banner, Card, List, Screen, Tag, Text, toast } from '@/components/ui';
import { useSession } from '@/context/SessionProvider';
import { useFormat } from '@/hooks/useFormat';
import { useServerMutation, useServerQuery } from '@/hooks/useServer';
import { useSetup } from '@/hooks/useSetup';
import { useUnsentCount } from '@/hooks/useSync';
import { joinParts } from '@/lib/format';

function useProjectSwitch() {
	const { t } = useTranslation();
	const format = useFormat();
	const router = useRouter();
	const { adopt } = useSession();

	async function open(client, { id, name }) {
		const signIn = await switchProject(client, { projectId: id });
		// The screens underneath belong to the project that is being left.
		router.dismissTo('/');
		await adopt(signIn);
		toast(t('account.projects.switched', { name }));
	}
	return useServerMutation(open, { onError: (error) => toast(format.error(error), 'danger') });
}

function ProjectCard({ project, switching }) {
	const { t } = useTranslation();
	const format = useFormat();
	const isOpen = project.id === useSetup().project.id;
	const start = t('account.projects.from', { date: format.date(project.activeFrom) });
	return (
		<Card onPress={isOpen ? undefined : () => switching.mutate(project)}>
			<Text variant="heading">{project.name}</Text>
			<Text variant="muted">{joinParts(format.choice('role', project.role), start)}</Text>
			{isOpen ? (
				<Tag tone="success" label={t('account.projects.open')} />
			) : (
				<Text variant="strong" className="text-tint">
					{t(
						switching.isPending && switching.variables.id === project.id
							? 'common.loading'
							: 'account.projects.switch',
					)}
				</Text>
			)}
		</Card>
	);
}

export default function ProjectsScreen() {
	const { t } = useTranslation();
	const projects = useServerQuery(['projects'], listProjects);
	const switching = useProjectSwitch();
	const count = useUnsentCount();
	return (
		<Screen title={t('more.projects')} scroll={false}>
			<List
				query={projects}
				header={
					count > 0 ? (
						<Banner tone="warning" message={t('account.projects.unsent', { count })} />
					) : (
						<Text variant="muted">{t('account.projects.about')}</Text>
					)
				}
				renderItem={(project) => <ProjectCard project={project} switching={switching} />}
			/>
		</Screen>
	);
}

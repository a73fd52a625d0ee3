import { Roster, TooFewWarning } from '@/components/collectives/Roster';
import { EntryHistory } from '@/components/entries/EntryHistory';
import { LinkedStories } from '@/components/households/LinkedStories';
import { RegisterProfile } from '@/components/households/RegisterProfile';

const TOOL = 'collective_progress';

export default function CollectiveScreen() {
	return (
		<RegisterProfile entity="collective" toolCode={TOOL}>
			{(collective) => (
				<>
					<TooFewWarning collective={collective} />
					<EntryHistory toolCode={TOOL} subject={collective} />
					<Roster collective={collective} />
					<LinkedStories entity="collective" record={collective} />
				</>
			)}
		</RegisterProfile>
	);
}

import { EntryHistory } from '@/components/entries/EntryHistory';
import { HouseholdCollectives } from '@/components/households/HouseholdCollectives';
import { HouseholdMembers } from '@/components/households/HouseholdMembers';
import { LinkedStories } from '@/components/households/LinkedStories';
import { RegisterProfile } from '@/components/households/RegisterProfile';

const TOOL = 'program_household';

export default function HouseholdScreen() {
	return (
		<RegisterProfile entity="household" toolCode={TOOL}>
			{(household) => (
				<>
					<HouseholdMembers household={household} />
					<HouseholdCollectives household={household} />
					<EntryHistory toolCode={TOOL} subject={household} />
					<LinkedStories entity="household" record={household} />
				</>
			)}
		</RegisterProfile>
	);
}

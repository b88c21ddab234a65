import { HomeTabs } from '../../../components/navigation/HomeTabs';
import { ChildrenTab } from './ChildrenTab';
import { ProgressTab } from './ProgressTab';
import { UpcomingTab } from './UpcomingTab';

const tabs = { Upcoming: UpcomingTab, Children: ChildrenTab, Progress: ProgressTab };

export function ParentHomeScreen() {
  return <HomeTabs tabs={tabs} />;
}

import { Loaded } from '../../components/Loaded';
import { useChildQuery } from '../../store/children';
import type { ScreenProps } from '../../types/navigation';
import { useLatestOnOpen } from '../shared/useLatestOnOpen';
import { ChildProfileForm } from './ChildProfileForm';

export function AddChildScreen() {
  return <ChildProfileForm />;
}

export function EditChildScreen({ route }: ScreenProps<'EditChild'>) {
  const child = useLatestOnOpen(useChildQuery({ params: route.params }));
  return <Loaded query={child}>{(data) => <ChildProfileForm child={data} />}</Loaded>;
}

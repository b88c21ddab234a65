import { Loaded } from '../../../components/ui/Loaded';
import { useChildQuery } from '../../../store/endpoints/children';
import type { ScreenProps } from '../../../types/navigation';
import { useFresh } from '../../../components/requests/useFresh';
import { useHeld } from '../../../components/requests/useHeld';
import { ChildProfileForm } from './ChildProfileForm';

export function AddChildScreen() {
  return <ChildProfileForm />;
}

export function EditChildScreen({ route }: ScreenProps<'EditChild'>) {
  const child = useHeld(useFresh(useChildQuery({ params: route.params })));
  return <Loaded query={child}>{(data) => <ChildProfileForm child={data} />}</Loaded>;
}

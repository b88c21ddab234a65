import FolderOpen from 'lucide-react-native/icons/folder-open';
import { Button } from '../ui/Button';
import { useNavigator } from '../navigation/useNavigator';

interface Props {
  childId: string;
  label: string;
  accessibilityLabel?: string;
}

export function FilesLink({ childId, ...words }: Props) {
  const navigator = useNavigator();
  return (
    <Button
      kind="secondary"
      icon={FolderOpen}
      onPress={() => navigator.navigate('Files', { id: childId })}
      {...words}
    />
  );
}

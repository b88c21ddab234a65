import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import type { ScreenParams } from '../../types/navigation';

export const useNavigator = () => useNavigation<StackNavigationProp<ScreenParams>>();

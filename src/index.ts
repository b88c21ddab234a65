import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { App } from './App';
import { pushService } from './services/push';

pushService()?.acceptInBackground();
registerRootComponent(App);

export { ScrollView as KeyboardAwareScroll } from 'react-native';

// Android and browsers bring the focused field into view by themselves.
export { ScrollView as FieldScroll } from 'react-native';

// A browser keeps the focused field clear of the keyboard itself.
export { Fragment as KeyboardProvider } from 'react';
export { ScrollView as KeyboardAwareScrollView, KeyboardAvoidingView } from 'react-native';

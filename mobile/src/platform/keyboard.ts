export {
  KeyboardAwareScrollView,
  KeyboardAvoidingView,
  KeyboardProvider,
} from 'react-native-keyboard-controller';

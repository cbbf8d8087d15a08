/** Adds `currentlyFocusedInput`, which the bottom sheet calls and react-native-web lacks. */
import {TextInput} from 'react-native';

Object.assign(TextInput.State, {
  currentlyFocusedInput: TextInput.State.currentlyFocusedField,
});

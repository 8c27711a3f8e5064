import { createContext } from 'react';
import { TextInput } from 'react-native';

/** The kind of input that text fields draw. */
export const TextEntryContext = createContext({ Entry: TextInput });

import { useNavigation } from '@react-navigation/native';

/** Returns a function that leaves the screen after slow work, unless the member has moved on meanwhile. */
export function useLeave(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}

import { useNavigation } from 'expo-router';

/** Returns a function that closes the calling screen, and does nothing once that screen has closed. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}

import { useNavigation } from 'expo-router';
import { useCallback } from 'react';

/** Returns a function that goes back once: a double tap does not close the screen below as well. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    if (navigation.isFocused()) navigation.goBack();
  }, [navigation]);
}

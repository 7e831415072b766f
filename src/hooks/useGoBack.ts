import { useNavigation } from '@react-navigation/native';

/** Returns a function that closes this screen. A second tap does not close the screen below. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}

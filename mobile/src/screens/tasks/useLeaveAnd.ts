import { useNavigation } from '@react-navigation/native';

/** Goes back before a save that takes the screen's subject away, so that "not here" never flashes up. */
export function useLeaveAnd(): (save: () => Promise<boolean>) => void {
  const navigation = useNavigation();
  return (save) => {
    navigation.goBack();
    void save();
  };
}

import { useNavigation } from '@react-navigation/native';
import type { RecordStore } from '../../store/createRecordStore';

export const useDeleteAndGoBack = <Data>(
  store: RecordStore<Data>,
  id: string
): (() => Promise<void>) => {
  const navigation = useNavigation();
  return () => {
    const removing = store.remove(id);
    navigation.goBack();
    return removing;
  };
};

import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { memo, type ReactElement } from 'react';
import { IconButton } from './IconButton';

export const BackButton = memo(function BackButton(): ReactElement {
  const navigation = useNavigation();
  return <IconButton icon={ArrowLeft} label="Back" onPress={() => navigation.goBack()} />;
});

import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import ListVideo from 'lucide-react-native/icons/list-video';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { ToggleRow } from '../../components/ToggleRow';
import { useChangeSettings, useSettings } from '../../hooks/useSettings';

export const LessonsGroup = (): ReactElement => {
  const navigation = useNavigation();
  const autoplayNext = useSettings(settings => settings.autoplayNext);
  const wifiOnly = useSettings(settings => settings.wifiOnly);
  const changeSettings = useChangeSettings();

  return (
    <ListGroup title="Lessons">
      <ToggleRow
        icon={ListVideo}
        title="Play the next lesson"
        description="When a video ends"
        value={autoplayNext}
        onValueChange={isOn => changeSettings({ autoplayNext: isOn })}
      />
      <ToggleRow
        icon={Wifi}
        title="Download on Wi-Fi only"
        description="Streaming works on any connection"
        value={wifiOnly}
        onValueChange={isOn => changeSettings({ wifiOnly: isOn })}
      />
      <ListRow icon={Download} title="Downloads" onPress={() => navigation.navigate('Downloads')} />
    </ListGroup>
  );
};

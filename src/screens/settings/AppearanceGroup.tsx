import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Moon from 'lucide-react-native/icons/moon';
import Palette from 'lucide-react-native/icons/palette';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import { type ReactElement, useState } from 'react';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useChangeSettings, useSettings } from '../../hooks/useSettings';
import { formatPercent } from '../../utils/formatText';
import { FontScaleSheet } from './FontScaleSheet';

const THEME_OPTIONS = [
  { value: 'system', label: 'Automatic', description: 'Follows your phone', icon: Smartphone },
  { value: 'light', label: 'Light', icon: Sun },
  { value: 'dark', label: 'Dark', icon: Moon },
] as const;

export const AppearanceGroup = (): ReactElement => {
  const theme = useSettings(settings => settings.theme);
  const fontScale = useSettings(settings => settings.fontScale);
  const changeSettings = useChangeSettings();
  const [openSheet, setOpenSheet] = useState<'theme' | 'fontScale'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  return (
    <>
      <ListGroup title="Appearance">
        <ListRow
          icon={Palette}
          tone="warning"
          title="Theme"
          value={THEME_OPTIONS.find(option => option.value === theme)?.label}
          onPress={() => setOpenSheet('theme')}
        />
        <ListRow
          icon={ALargeSmall}
          tone="warning"
          title="Text size"
          value={formatPercent(fontScale)}
          onPress={() => setOpenSheet('fontScale')}
        />
      </ListGroup>
      <ChoiceSheet
        isVisible={openSheet === 'theme'}
        title="Theme"
        options={THEME_OPTIONS}
        value={theme}
        onChange={chosenTheme => changeSettings({ theme: chosenTheme })}
        onClose={closeSheet}
      />
      {openSheet === 'fontScale' && <FontScaleSheet onClose={closeSheet} />}
    </>
  );
};

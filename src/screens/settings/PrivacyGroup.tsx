import { useNavigation } from '@react-navigation/native';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactElement, useState } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { NoticeStrip } from '../../components/NoticeStrip';
import { PasswordCheckCard } from '../../components/PasswordCheckCard';
import { ToggleRow } from '../../components/ToggleRow';
import { useAccount } from '../../hooks/useAccount';
import { useSettings } from '../../hooks/useSettings';

export const PrivacyGroup = (): ReactElement => {
  const navigation = useNavigation();
  const { appLock } = useAccount();
  const lockOn = useSettings(settings => settings.lockOn);
  const [changeWithoutPasscode, setChangeWithoutPasscode] = useState<'enable' | 'disable'>();

  const changeLock = async (isOn: boolean): Promise<void> => {
    const result = await appLock.setEnabled(isOn);
    const change = isOn ? 'enable' : 'disable';
    setChangeWithoutPasscode(result === 'noPasscode' ? change : undefined);
  };

  return (
    <>
      <ListGroup title="Privacy">
        <ToggleRow
          icon={FingerprintPattern}
          tone="success"
          title="App lock"
          description="Face, fingerprint or passcode, at launch and after a minute away"
          value={lockOn}
          onValueChange={changeLock}
        />
        <ListRow
          icon={ShieldCheck}
          tone="success"
          title="Who sees what"
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListGroup>
      {changeWithoutPasscode === 'enable' && (
        <NoticeStrip
          tone="warning"
          message="Set a passcode for this phone in its own settings first, then turn on the app lock."
        />
      )}
      {changeWithoutPasscode === 'disable' && lockOn && (
        <PasswordCheckCard
          actionLabel="Turn off the app lock"
          onSubmit={appLock.disableWithPassword}
        />
      )}
    </>
  );
};

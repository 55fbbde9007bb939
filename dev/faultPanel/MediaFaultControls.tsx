import { type ReactElement, useState, useSyncExternalStore } from 'react';
import { Typography } from '../../src/components/Typography';
import { formatCount } from '../../src/utils/formatText';
import type { BrowserDevice } from '../browser/createBrowserDevice';
import type { VideoDamage } from '../fakes/createSimulatedMediaFiles';
import type { MediaFaults } from '../fakes/mediaSimulation';
import { FaultChoice } from './FaultChoice';

interface MediaFaultControlsProps {
  device: BrowserDevice;
}

export const MediaFaultControls = ({ device }: MediaFaultControlsProps): ReactElement => {
  const { network, mediaFiles } = device;
  const connectionType = useSyncExternalStore(network.subscribe, () => network.connectionType);
  const [faults, setFaults] = useState({ ...mediaFiles.faults });
  const [damagedCount, setDamagedCount] = useState<number>();

  const bindFault = <Name extends keyof MediaFaults>(name: Name) => ({
    selection: { value: faults[name] },
    onSelect: (value: MediaFaults[Name]) =>
      setFaults({ ...Object.assign(mediaFiles.faults, { [name]: value }) }),
  });

  return (
    <>
      <FaultChoice
        label="Connection"
        options={[
          ['Wi-Fi', 'wifi'],
          ['Cellular', 'cellular'],
          ['Unknown', 'other'],
          ['Offline', 'none'],
        ]}
        selection={{ value: connectionType }}
        onSelect={network.setConnectionType}
      />
      <FaultChoice
        label="Media server"
        options={[
          ['Normal', 'none'],
          ['Unreachable', 'unreachable'],
          ['Captive portal', 'captivePortal'],
          ['HTTP 403', 'forbidden'],
        ]}
        {...bindFault('serverFault')}
      />
      <FaultChoice
        label="Transfers"
        options={[
          ['Run', undefined],
          ['Stall at 40%', 0.4],
        ]}
        {...bindFault('stallFraction')}
      />
      <FaultChoice
        label="Disk"
        options={[
          ['Free', false],
          ['Full', true],
        ]}
        {...bindFault('isDiskFull')}
      />
      <FaultChoice
        label="Download behavior"
        options={[
          ['Android', 'android'],
          ['iOS', 'ios'],
        ]}
        {...bindFault('platform')}
      />
      <FaultChoice<VideoDamage>
        label="Downloaded videos"
        options={[
          ['Delete', 'delete'],
          ['Truncate', 'truncate'],
          ['Corrupt', 'scramble'],
        ]}
        onSelect={damage => void mediaFiles.damageVideos(damage).then(setDamagedCount)}
      />
      {damagedCount !== undefined && (
        <Typography role="status" variant="secondary">
          {formatCount(damagedCount, 'video')} damaged
        </Typography>
      )}
    </>
  );
};

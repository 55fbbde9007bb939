import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Trophy from 'lucide-react-native/icons/trophy';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BackHeader } from '../../components/BackHeader';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SPACING } from '../../theme/spacing';

export const PrivacyScreen = (): ReactElement => (
  <Screen header={<BackHeader title="Who sees what" />} contentStyle={styles.content}>
    <ListGroup
      title="Only you, on this phone"
      footer="None of this is sent anywhere or backed up. It is gone if you sign out, delete the app or lose the phone."
    >
      <ListRow
        icon={NotebookPen}
        tone="success"
        title="Your diary"
        description="Entries, reviews, answers and lesson notes"
      />
      <ListRow
        icon={MessagesSquare}
        tone="success"
        title="Your coaching sessions"
        description="Client aliases, goals, notes and debriefs"
      />
      <ListRow
        icon={ChartNoAxesColumn}
        tone="success"
        title="Your study time"
        description="Minutes per day, and your seals"
      />
    </ListGroup>
    <ListGroup title="The school">
      <ListRow
        icon={UserRound}
        title="Your account"
        description="Name, e-mail, your trainings, and whether you hide from the ranking"
      />
      <ListRow
        icon={CirclePlay}
        title="Your lesson progress"
        description="Where you stopped, when, and what you completed, so that the website shows the same"
      />
    </ListGroup>
    <ListGroup title="Your group">
      <ListRow
        icon={Trophy}
        tone="accent"
        title="Your name and points"
        description="When you are in the top 10. You can hide at any time, under Progress."
      />
    </ListGroup>
    <ListGroup title="Advertisers and trackers">
      <ListRow
        icon={EyeOff}
        tone="neutral"
        title="Nothing"
        description="Waymark has no ads and no analytics"
      />
    </ListGroup>
  </Screen>
);

const styles = StyleSheet.create({ content: { gap: SPACING.xxl } });

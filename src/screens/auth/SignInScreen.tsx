import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { Typography } from '../../components/Typography';
import { SPACING } from '../../theme/spacing';
import { SignInForm } from './SignInForm';

interface SignInScreenProps {
  /** The account whose sign-in ended without the user signing out. */
  expiredEmail?: string;
}

export const SignInScreen = ({ expiredEmail }: SignInScreenProps): ReactElement => (
  <Screen contentStyle={styles.content}>
    <View style={styles.brand}>
      <Logo />
      <Typography role="heading" variant="screenTitle" style={styles.name}>
        Waymark
      </Typography>
      <Typography variant="secondary" color="textBody" align="center">
        Your coaching training, wherever you are
      </Typography>
    </View>
    <SignInForm expiredEmail={expiredEmail} />
    <Typography variant="secondary" color="textBody" align="center">
      Use your school website account.
    </Typography>
  </Screen>
);

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xxl },
  brand: { alignItems: 'center', gap: SPACING.xs, paddingTop: SPACING.xxl },
  name: { marginTop: SPACING.md },
});

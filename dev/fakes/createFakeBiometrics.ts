import type { AuthenticationResult, Biometrics } from '../../src/types/biometrics';
import type { FakeAppState } from './createFakeAppState';

export interface FakeBiometrics extends Biometrics {
  /** `manual` keeps each prompt open until `answerPrompt`. */
  result: AuthenticationResult | 'manual';
  promptCount: number;
  answerPrompt(result: AuthenticationResult): void;
}

/** As on iOS, the app is inactive during a prompt and active again just after its result. */
export const createFakeBiometrics = (appState: FakeAppState): FakeBiometrics => {
  let resolvePrompt: ((result: AuthenticationResult) => void) | undefined;

  const biometrics: FakeBiometrics = {
    result: 'success',
    promptCount: 0,
    authenticate: () =>
      new Promise(resolve => {
        resolvePrompt = resolve;
        biometrics.promptCount += 1;
        appState.setActivity('inactive');
        if (biometrics.result !== 'manual') biometrics.answerPrompt(biometrics.result);
      }),
    answerPrompt: result => {
      resolvePrompt?.(result);
      setTimeout(() => {
        if (appState.getActivity() === 'inactive') appState.setActivity('active');
      });
    },
  };
  return biometrics;
};

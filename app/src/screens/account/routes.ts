import type { RouteTable } from '../../navigation/route-definition';
import { LockWithNewPinScreen } from './NewPinScreen';
import { RedeemScreen, type RedeemParams } from './RedeemScreen';
import { RegisterScreen } from './RegisterScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SignInAgainScreen } from './SignInAgainScreen';
import { UnlockScreen, type UnlockParams } from './UnlockScreen';
import { AnotherAccountScreen, WelcomeScreen } from './WelcomeScreen';

export type AccountParams = {
  Welcome: undefined;
  AnotherAccount: undefined;
  Register: undefined;
  Unlock: UnlockParams;
  ResetPassword: undefined;
  Redeem: RedeemParams;
  SignInAgain: undefined;
  LockWithNewPin: undefined;
};

export const ACCOUNT_ROUTES: RouteTable<AccountParams> = {
  Welcome: { path: 'welcome', access: 'signedOut', component: WelcomeScreen },
  AnotherAccount: { path: 'sign-in', access: 'signedOut', component: AnotherAccountScreen },
  Register: { path: 'register', access: 'signedOut', component: RegisterScreen },
  Unlock: { path: 'unlock/:profileId', access: 'signedOut', component: UnlockScreen },
  ResetPassword: { path: 'reset-password', access: 'anyone', component: ResetPasswordScreen },
  Redeem: { path: 'redeem', access: 'anyone', component: RedeemScreen },
  SignInAgain: { path: 'sign-in-again', access: 'member', component: SignInAgainScreen },
  LockWithNewPin: { path: 'lock', access: 'member', component: LockWithNewPinScreen },
};

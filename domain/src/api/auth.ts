import { Type, type Static } from 'typebox';
import { EMAIL_PATTERN, MAX_EMAIL_LENGTH, PASSWORD_LENGTH } from '../accounts';
import { Instant, Name } from './common';

export const Email = Type.String({ maxLength: MAX_EMAIL_LENGTH, pattern: EMAIL_PATTERN.source });
export const LanguageTag = Type.String({
  maxLength: 35,
  pattern: '^[a-z]{2,3}(-[A-Za-z0-9]{1,8})*$',
  description: "BCP 47 tag. It sets the language of the member's mail.",
});

const NewPassword = Type.String(PASSWORD_LENGTH);
const DeviceName = Type.String({ maxLength: 200, description: 'Shown to admins.' });

export const Tokens = Type.Object({
  accessToken: Type.String(),
  accessTokenExpiresAt: Instant,
  refreshToken: Type.String(),
});
export type Tokens = Static<typeof Tokens>;

export const RegisterRequest = Type.Object({
  email: Email,
  password: NewPassword,
  displayName: Type.Optional(Name),
  deviceName: Type.Optional(DeviceName),
});
export type RegisterRequest = Static<typeof RegisterRequest>;

export const LoginRequest = Type.Object({
  email: Type.String({ maxLength: MAX_EMAIL_LENGTH }),
  password: Type.String({ maxLength: PASSWORD_LENGTH.maxLength }),
  deviceName: Type.Optional(DeviceName),
});
export type LoginRequest = Static<typeof LoginRequest>;

export const RefreshTokenRequest = Type.Object({ refreshToken: Type.String({ maxLength: 2000 }) });

export const RedeemRequest = Type.Object({
  code: Type.String({ maxLength: 100 }),
  password: Type.Optional(NewPassword),
  attemptId: Type.Optional(
    Type.String({
      minLength: 16,
      maxLength: 100,
      description:
        'A random secret of the device. Sent again with the code, it recovers a lost reply.',
    }),
  ),
  deviceName: Type.Optional(DeviceName),
});
export type RedeemRequest = Static<typeof RedeemRequest>;

export const PasswordResetRequest = Type.Object({ email: Email });

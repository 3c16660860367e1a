import { Type, type Static } from 'typebox';

export const Tokens = Type.Object({ accessToken: Type.String(), refreshToken: Type.String() });
export type Tokens = Static<typeof Tokens>;

import { z } from 'zod';

import { emailSchema } from '../common/schemas.js';
import { userSchema } from '../users/users.schemas.js';

export const codeRequestSchema = z.object({ email: emailSchema }).meta({ id: 'CodeRequest' });

export const signInRequestSchema = z
  .object({
    email: emailSchema,
    code: z
      .string()
      .overwrite((code) => code.replace(/[\s-]/g, ''))
      .regex(/^\d{6}$/, 'Expected six digits'),
  })
  .meta({ id: 'SignInRequest' });

export const sessionSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: 'Session' });

export const pushTokenRequestSchema = z
  .object({ pushToken: z.string().regex(/^[\w:-]{16,200}$/) })
  .meta({ id: 'PushTokenRequest' });

import { z } from 'zod'

import type { DomainContract } from '../api/contract'
import { publicKeySchema } from '../crypto/public-key'
import { LANGUAGES } from '../i18n/define-strings'

export const accountContract = {
	/** Does nothing. Its error tells a client whose listener was refused why the sign-in ended. */
	checkSession: { access: 'signedIn', input: z.object({}), output: z.void() },
	registerDevice: {
		access: 'active',
		input: z.object({ publicKey: publicKeySchema, shouldReplaceDevice: z.boolean() }),
		output: z.custom<{ keyVersion: number }>()
	},
	setLanguage: {
		access: 'signedIn',
		input: z.object({ language: z.enum(LANGUAGES) }),
		output: z.void()
	}
} satisfies DomainContract

import { z } from 'zod'

import type { DomainContract } from '../api/contract'
import type { UserIdentity } from './member'

export const membersContract = {
	getCurrentModerator: {
		access: 'moderator',
		input: z.object({}),
		output: z.custom<UserIdentity>()
	}
} satisfies DomainContract

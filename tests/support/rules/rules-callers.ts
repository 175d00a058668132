import type { CallerToken } from '@functions/platform/authorize-caller'

import {
	type AccountOverrides,
	type createAccount,
	createModerator,
	createPendingDoctor,
	createRecruiter,
	createStaff,
	createVerifiedDoctor,
	createVerifiedStudent
} from '../accounts'

interface CallerDefinition {
	/** Absent for a caller who is signed out. */
	createCaller?: typeof createAccount
	overrides?: AccountOverrides
	claims?: Partial<CallerToken>
	/** Whether the document under test is the caller's own. Otherwise it is another member's. */
	isOwner: boolean
}

/** Has a member's and a recruiter's rights, so only the given difference can cause a refusal. */
function defineRestrictedOwner(difference: Partial<CallerDefinition>): CallerDefinition {
	return { createCaller: createRecruiter, isOwner: true, ...difference }
}

export const CALLERS = {
	signedOut: { isOwner: false },
	pending: { createCaller: createPendingDoctor, isOwner: false },
	member: { createCaller: createVerifiedDoctor, isOwner: false },
	recruiter: { createCaller: createRecruiter, isOwner: false },
	staff: { createCaller: createStaff, isOwner: false },
	moderator: { createCaller: createModerator, isOwner: false },
	owner: { createCaller: createVerifiedDoctor, isOwner: true },
	studentOwner: { createCaller: createVerifiedStudent, isOwner: true },
	recruiterOwner: { createCaller: createRecruiter, isOwner: true },
	staffOwner: { createCaller: createStaff, isOwner: true },
	pendingOwner: defineRestrictedOwner({
		overrides: { verification: 'pending' },
		claims: { verified: true }
	}),
	suspendedOwner: defineRestrictedOwner({ overrides: { accountStatus: 'suspended' } }),
	deletingOwner: defineRestrictedOwner({ overrides: { accountStatus: 'deleting' } }),
	ownerOnReplacedDevice: defineRestrictedOwner({ overrides: { minSessionNumber: 2 } }),
	ownerWithoutSessionNumber: defineRestrictedOwner({ claims: { sessionNumber: undefined } }),
	ownerWithoutVerifiedClaim: defineRestrictedOwner({ claims: { verified: undefined } })
} satisfies Record<string, CallerDefinition>

export type CallerName = keyof typeof CALLERS

/** The callers whom `isOwningMember` admits. */
export const OWNING_MEMBERS: CallerName[] = ['owner', 'studentOwner', 'recruiterOwner']
/** The callers whom `isMember` admits. */
export const MEMBERS: CallerName[] = [...OWNING_MEMBERS, 'member', 'recruiter']
export const OWNING_RECRUITERS: CallerName[] = ['recruiterOwner', 'staffOwner']
export const ACTIVE_OWNERS: CallerName[] = [
	...OWNING_MEMBERS,
	'staffOwner',
	'pendingOwner',
	'ownerWithoutVerifiedClaim'
]
/** The callers whom `isOwner` admits. */
export const OWNERS: CallerName[] = [...ACTIVE_OWNERS, 'suspendedOwner', 'deletingOwner']

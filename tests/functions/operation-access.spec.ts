import { OPERATIONS } from '@core/api/operations'

import {
	createAccount,
	createModerator,
	createRecruiter,
	createStaff,
	createVerifiedDoctor,
	createVerifiedStudent
} from '@tests/support/accounts'
import { createApiCaller } from '@tests/support/api-caller'
import { createServerContext } from '@tests/support/server-context'

/** Only `overrides` can cause this account's refusal. */
function defineFullyPrivileged(overrides = {}) {
	return context => createRecruiter(context, { isModerator: true, ...overrides })
}

const ACTIVE = ['signedIn', 'active']

const CALLERS = {
	withoutSessionNumber: {
		createCaller: defineFullyPrivileged(),
		claims: { sessionNumber: undefined },
		levels: [],
		refusal: 'unauthenticated'
	},
	withoutUserRecord: {
		createCaller: defineFullyPrivileged(),
		claims: { uid: 'deleted' },
		levels: [],
		refusal: 'session-revoked'
	},
	revoked: {
		createCaller: defineFullyPrivileged({ minSessionNumber: 2 }),
		levels: [],
		refusal: 'session-revoked'
	},
	onReplacedDevice: {
		createCaller: defineFullyPrivileged({ minSessionNumber: 2, deviceSessionNumber: 2 }),
		levels: [],
		refusal: 'device-replaced'
	},
	suspended: {
		createCaller: defineFullyPrivileged({ accountStatus: 'suspended' }),
		levels: ['signedIn']
	},
	deleting: {
		createCaller: defineFullyPrivileged({ accountStatus: 'deleting' }),
		levels: ['signedIn']
	},
	unregistered: { createCaller: createAccount, levels: ACTIVE },
	pendingWithVerifiedClaim: {
		createCaller: context => createRecruiter(context, { verification: 'pending' }),
		claims: { verified: true },
		levels: ACTIVE
	},
	withoutVerifiedClaim: {
		createCaller: createRecruiter,
		claims: { verified: undefined },
		levels: ACTIVE
	},
	student: {
		createCaller: context => createVerifiedStudent(context, { isRecruiter: true }),
		levels: [...ACTIVE, 'member']
	},
	doctor: { createCaller: createVerifiedDoctor, levels: [...ACTIVE, 'member'] },
	recruiter: { createCaller: createRecruiter, levels: [...ACTIVE, 'member', 'recruiter'] },
	staff: { createCaller: createStaff, levels: [...ACTIVE, 'recruiter'] },
	staffWithoutTerms: {
		createCaller: context => createStaff(context, { termsAcceptance: null }),
		levels: ACTIVE
	},
	moderator: { createCaller: createModerator, levels: [...ACTIVE, 'moderator'] }
}

let callers

beforeAll(async () => {
	const context = createServerContext()
	const signedInCallers = await Promise.all(
		Object.entries(CALLERS).map(async ([name, { createCaller, claims, ...expectations }]) => {
			const { token } = await createCaller(context)
			return {
				name,
				callApi: createApiCaller(context, { ...token, ...claims }),
				...expectations
			}
		})
	)
	callers = [
		{
			name: 'signedOut',
			callApi: createApiCaller(context, undefined),
			levels: [],
			refusal: 'unauthenticated'
		},
		...signedInCallers
	]
})

// Access is checked before the input, so `invalid-input` shows that the caller was admitted.
it.each(Object.entries(OPERATIONS).map(([operation, { access }]) => [operation, access]))(
	'%s admits only callers with access=%s',
	async (operation, access) => {
		const codes = await Promise.all(
			callers.map(async ({ name, callApi }) => [
				name,
				await callApi(operation, 'malformed').catch(error => error.code)
			])
		)

		const expectedCodes = callers.map(({ name, levels, refusal = 'permission-denied' }) => [
			name,
			levels.includes(access) ? 'invalid-input' : refusal
		])
		expect(Object.fromEntries(codes)).toEqual(Object.fromEntries(expectedCodes))
	}
)

it('starts only read operations of members before the caller is authorised', () => {
	const eagerReads = Object.entries(OPERATIONS).filter(([, { isEagerRead }]) => isEagerRead)

	for (const [operation, { access, rateLimit }] of eagerReads) {
		expect({ operation, access, rateLimit }).toEqual({
			operation: expect.stringMatching(/^(check|get|list|search)/),
			access: 'member'
		})
	}
})

it.each(['revoked', 'suspended', 'staff'])(
	'withholds the result of an eager read from a %s caller',
	async callerName => {
		const { callApi, refusal = 'permission-denied' } = callers.find(
			({ name }) => name === callerName
		)

		await expect(callApi('listMyPosts', {})).rejects.toMatchObject({ code: refusal })
	}
)

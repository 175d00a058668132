import { assertFails } from '@firebase/rules-unit-testing'
import { doc, getDoc, setDoc, where } from 'firebase/firestore/lite'

import { createStaff, createVerifiedDoctor } from '@tests/support/accounts'
import { buildResume } from '@tests/support/jobs'
import { buildApiOnlyCases, describeRules } from '@tests/support/rules/describe-rules'
import {
	MEMBERS,
	OWNERS,
	OWNING_MEMBERS,
	OWNING_RECRUITERS
} from '@tests/support/rules/rules-callers'
import { connectRulesClient, createRulesContext } from '@tests/support/rules/rules-project'

/** `readers` get the document, and list it with an equality filter on each of its fields. */
function buildReadCase(collectionName, buildData, readers) {
	return {
		buildTarget(parameters) {
			const data = buildData(parameters)
			const constraints = Object.entries(data).map(([field, value]) =>
				where(field, '==', value)
			)
			return { path: `${collectionName}/${parameters.id}`, data, constraints }
		},
		get: readers,
		list: readers
	}
}

/** A doctor reads the document, and staff in the same position do not. */
function buildStaffRefusalCase(collectionName) {
	return {
		callerNames: ['owner', 'staffOwner'],
		buildTarget: ({ owner, id }) => ({
			path: `${collectionName}/${id}`,
			data: { memberIds: [owner.id] },
			constraints:
				collectionName === 'conversations'
					? [where('memberIds', 'array-contains', owner.id)]
					: []
		}),
		get: ['owner'],
		list: ['owner']
	}
}

describeRules({
	'jobPostings/{id}, open': buildReadCase(
		'jobPostings',
		({ owner }) => ({ recruiterId: owner.id, status: 'open' }),
		[...MEMBERS, ...OWNING_RECRUITERS]
	),
	'jobPostings/{id}, closed': buildReadCase(
		'jobPostings',
		({ colleague }) => ({ recruiterId: colleague.id, status: 'closed' }),
		MEMBERS
	),
	'jobPostings/{id}, draft': buildReadCase(
		'jobPostings',
		({ owner }) => ({ recruiterId: owner.id, status: 'draft' }),
		OWNING_RECRUITERS
	),
	'applications/{id}, owned by its applicant': buildReadCase(
		'applications',
		({ owner, colleague }) => ({ applicantId: owner.id, recruiterId: colleague.id }),
		OWNING_MEMBERS
	),
	'applications/{id}, owned by its recruiter': buildReadCase(
		'applications',
		({ owner, colleague }) => ({
			applicantId: colleague.id,
			recruiterId: owner.id,
			hospitalName: 'Hanbit University Hospital'
		}),
		OWNING_RECRUITERS
	),
	'applications/{id}, sent to its recruiter’s former hospital': buildReadCase(
		'applications',
		({ owner }) => ({ recruiterId: owner.id, hospitalName: 'Daon Hospital' }),
		[]
	),
	'resumes/{userId}': {
		buildTarget: ({ owner }) => ({
			path: `resumes/${owner.id}`,
			data: buildResume(owner),
			constraints: [where('userId', '==', owner.id)]
		}),
		get: OWNING_MEMBERS,
		create: OWNING_MEMBERS,
		update: OWNING_MEMBERS
	},
	'users/{userId}/savedPostings/{postingId}': {
		buildTarget: ({ owner, id }) => ({
			path: `users/${owner.id}/savedPostings/${id}`,
			data: { createdAt: 1 }
		}),
		get: OWNERS,
		list: OWNERS,
		create: OWNING_MEMBERS,
		update: OWNING_MEMBERS,
		delete: OWNING_MEMBERS
	},
	'profiles/{id}, for staff': buildStaffRefusalCase('profiles'),
	// Members read boards through the API, whose access tests refuse staff.
	'boards/{id}, for staff': { ...buildStaffRefusalCase('boards'), get: [], list: [] },
	'conversations/{id}, for staff': buildStaffRefusalCase('conversations'),
	...buildApiOnlyCases(['applicantCounts/{postingId}', 'recruiterRequests/{requestId}'])
})

describe('the fields of a resume', () => {
	let owner, client

	beforeAll(async () => {
		const context = await createRulesContext()
		owner = await createVerifiedDoctor(context)
		client = connectRulesClient(context, owner.token)
	})

	it.each([
		['an unknown field', { photoPath: 'avatar/1' }],
		['another user’s id', { userId: 'other' }],
		['101 entries', { entries: Array(101).fill({}) }],
		['an oversized introduction', { introduction: 'a'.repeat(2001) }]
	])('cannot hold %s', async (_, overrides) => {
		const error = await assertFails(
			setDoc(doc(client, 'resumes', owner.id), buildResume(owner, overrides))
		)

		expect(error.code).toBe('permission-denied')
	})
})

it('hides an application from staff who have not accepted the terms', async () => {
	const context = await createRulesContext()
	const staff = await createStaff(context, { termsAcceptance: null })
	const path = `applications/${staff.id}`
	await context.firestore
		.doc(path)
		.set({ recruiterId: staff.id, hospitalName: staff.recruiterHospitalName })

	const error = await assertFails(getDoc(doc(connectRulesClient(context, staff.token), path)))

	expect(error.code).toBe('permission-denied')
})

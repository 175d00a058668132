import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing'
import {
	collection,
	collectionGroup,
	doc,
	getDocs,
	limit,
	query,
	setDoc
} from 'firebase/firestore/lite'

import { getUserBlockPath } from '@core/directory/user-block'
import { DEFAULT_USER_PREFERENCES, getPreferencesPath } from '@core/settings/user-preferences'

import { createVerifiedDoctor } from '@tests/support/accounts'
import { buildApiOnlyCases, describeRules } from '@tests/support/rules/describe-rules'
import { ACTIVE_OWNERS, MEMBERS, OWNERS, OWNING_MEMBERS } from '@tests/support/rules/rules-callers'
import { connectRulesClient, createRulesContext } from '@tests/support/rules/rules-project'

describeRules({
	'users/{userId}': {
		buildTarget: ({ owner }) => ({
			path: `users/${owner.id}`,
			data: owner,
			changes: { isModerator: true }
		}),
		get: OWNERS
	},
	'users/{userId}/notifications/{notificationId}': {
		buildTarget: ({ owner, id }) => ({
			path: `users/${owner.id}/notifications/${id}`,
			data: { kind: 'message', targetId: id, createdAt: 1 }
		}),
		get: OWNERS,
		list: OWNERS
	},
	'users/{userId}/settings/preferences': {
		buildTarget: ({ owner }) => ({
			path: getPreferencesPath(owner.id),
			data: DEFAULT_USER_PREFERENCES
		}),
		get: OWNERS,
		create: ACTIVE_OWNERS,
		update: ACTIVE_OWNERS
	},
	'users/{userId}/userBlocks/{blockedUserId}': {
		buildTarget: ({ owner, colleague }) => ({
			path: getUserBlockPath(owner.id, colleague.id),
			data: { createdAt: 1 }
		}),
		get: OWNERS,
		list: OWNERS,
		create: OWNING_MEMBERS,
		update: OWNING_MEMBERS,
		delete: OWNING_MEMBERS
	},
	'profiles/{userId}': {
		buildTarget: ({ owner }) => ({ path: `profiles/${owner.id}`, data: { name: owner.name } }),
		get: MEMBERS,
		list: MEMBERS
	},
	'profiles/{userId}/publicKeys/{keyVersion}': {
		buildTarget: ({ owner }) => ({
			path: `profiles/${owner.id}/publicKeys/1`,
			data: { publicKey: owner.publicKey, createdAt: 1 }
		}),
		get: MEMBERS,
		list: MEMBERS
	},
	...buildApiOnlyCases([
		'auditLogs/{entryId}',
		'credentials/{credentialId}',
		'deletionRequests/{userId}',
		'hiddenProfiles/{userId}',
		'rateLimits/{subjectHash}',
		'signInCodes/{addressHash}',
		'uploads/{uploadId}',
		'users/{userId}/settings/{otherName}'
	])
})

describe('a member', () => {
	let member
	let client

	beforeAll(async () => {
		const context = await createRulesContext()
		member = await createVerifiedDoctor(context)
		client = connectRulesClient(context, member.token)
	})

	it.each([
		['an unknown field', { isModerator: true }],
		['a read time that is not a number', { notificationsReadAt: 'today' }],
		['pins that are not a list', { pinnedConversationIds: 'all' }],
		[
			'51 disabled notification kinds',
			{ disabledNotificationKinds: Array(51).fill('message') }
		],
		['2,001 muted conversations', { mutedConversationIds: Array(2001).fill('id') }]
	])('cannot store preferences with %s', async (_, preferences) => {
		await assertFails(setDoc(doc(client, getPreferencesPath(member.id)), preferences))
	})

	it('cannot block themselves', async () => {
		await assertFails(
			setDoc(doc(client, getUserBlockPath(member.id, member.id)), { createdAt: 1 })
		)
	})

	it('cannot store an unknown field in a block', async () => {
		await assertFails(
			setDoc(doc(client, getUserBlockPath(member.id, 'colleague')), {
				createdAt: 1,
				note: 'text'
			})
		)
	})

	it('lists 50 profiles at a time', async () => {
		await assertSucceeds(getDocs(query(collection(client, 'profiles'), limit(50))))
	})

	it.each([
		['51 profiles', [limit(51)]],
		['profiles without a limit', []]
	])('cannot list %s', async (_, constraints) => {
		await assertFails(getDocs(query(collection(client, 'profiles'), ...constraints)))
	})

	it.each(['notifications', 'publicKeys', 'settings', 'userBlocks'])(
		'cannot query %s across accounts',
		async collectionId => {
			await assertFails(getDocs(query(collectionGroup(client, collectionId), limit(1))))
		}
	)
})

import { randomInt } from 'node:crypto'
import nacl from 'tweetnacl'
import { encodeBase64 } from 'tweetnacl-util'

import { type MemberRole, type User, createUserRecord } from '@core/account/user'
import type { CallApi } from '@core/api/api-client'
import type { Credential, CredentialSummary } from '@core/credentials/credential'
import { getUserBlockPath } from '@core/directory/user-block'
import { createId } from '@core/id'
import { LEGAL_VERSION } from '@core/legal/legal-documents'

import type { DeviceKeyPair } from '@/services/account/device-key.service'
import { ensureAuthUser, setVerifiedClaim } from '@functions/account/auth-user'
import { type ProfileDetails, buildProfile } from '@functions/directory/build-profile'
import type { CallerToken } from '@functions/platform/authorize-caller'
import type { ServerContext } from '@functions/platform/context'
import { getRecord } from '@functions/platform/documents'
import { createSessionToken } from '@functions/sign-in/session-token'

import { createApiCaller } from './api-caller'

/** One sign-in of an account. The `User` fields are those at the time of that sign-in. */
export interface TestAccount extends User {
	context: ServerContext
	token: Required<CallerToken>
	/** Published only when `publicKey` is not null. */
	keyPair: DeviceKeyPair
	callApi: CallApi
	readUser(): Promise<User>
	/** Writes `users/{id}` directly. */
	updateUser(changes: Partial<User>): Promise<unknown>
}

export type AccountOverrides = Partial<User & ProfileDetails>

const HOSPITAL_NAME = 'Hanbit University Hospital'
const DECISIONS = { none: null, pending: null, verified: 'approved', rejected: 'rejected' } as const

export function createKeyPair(): DeviceKeyPair {
	const { publicKey, secretKey } = nacl.box.keyPair()
	return { publicKey: encodeBase64(publicKey), secretKey }
}

function toAccount(context: ServerContext, user: User, keyPair: DeviceKeyPair): TestAccount {
	const reference = context.firestore.doc(`users/${user.id}`)
	const token = {
		uid: user.id,
		sessionNumber: user.lastSessionNumber,
		verified: user.verification === 'verified'
	}
	return {
		...user,
		context,
		token,
		keyPair,
		callApi: createApiCaller(context, token),
		readUser: () => getRecord<User>(reference),
		updateUser: changes => reference.update(changes)
	}
}

function buildCredentialSummary(
	user: User,
	role: MemberRole,
	affiliation: string
): CredentialSummary {
	return {
		id: createId(),
		name: user.name,
		role,
		kind: role === 'doctor' ? 'licence' : 'enrolment',
		number: String(randomInt(100_000, 1_000_000)),
		specialty: user.specialty,
		school: user.school,
		affiliation,
		submissionNumber: 1,
		submittedAt: user.createdAt,
		decision: DECISIONS[user.verification]
	}
}

function buildCredential(
	{ id: userId, rejectReason }: User,
	summary: CredentialSummary
): Credential {
	const reviewedAt = summary.decision === null ? null : summary.submittedAt
	return {
		...summary,
		userId,
		rejectReason,
		reviewedAt,
		reviewedBy: null,
		imagePath: null,
		certificateImagePath: null
	}
}

function writeAccountRecords({ firestore }: ServerContext, user: User, details: ProfileDetails) {
	const { id, publicKey, keyVersion, keyRegisteredAt, latestCredential } = user
	const batch = firestore.batch().create(firestore.doc(`users/${id}`), user)
	if (latestCredential) {
		batch.create(
			firestore.doc(`credentials/${latestCredential.id}`),
			buildCredential(user, latestCredential)
		)
	}
	if (publicKey) {
		batch.create(firestore.doc(`profiles/${id}/publicKeys/${keyVersion}`), {
			publicKey,
			createdAt: keyRegisteredAt
		})
	}
	if (publicKey && user.verification === 'verified' && user.accountStatus !== 'deleting') {
		batch.create(firestore.doc(`profiles/${id}`), buildProfile(user, details))
	}
	return batch.commit()
}

async function writeAuthUser(context: ServerContext, user: User) {
	await ensureAuthUser(context, user.id)
	if (user.verification === 'verified') await setVerifiedClaim(context, user.id, true)
}

/** Has signed in and not registered, unless `overrides` says otherwise. */
export async function createAccount(context: ServerContext, overrides: AccountOverrides = {}) {
	const {
		affiliation = HOSPITAL_NAME,
		biography = '',
		photoPath = null,
		...userOverrides
	} = overrides
	const id = createId()
	const keyPair = createKeyPair()
	const identity = {
		id,
		email: `${id}@wardroom.test`,
		language: 'en',
		createdAt: context.getTime()
	} as const
	let user: User = { ...createUserRecord(identity), lastSessionNumber: 1, ...userOverrides }

	if (user.role === 'doctor' || user.role === 'student') {
		user = {
			...user,
			publicKey: keyPair.publicKey,
			keyVersion: 1,
			keyRegisteredAt: user.createdAt,
			latestCredential: buildCredentialSummary(user, user.role, affiliation),
			...userOverrides
		}
	}
	await Promise.all([
		writeAccountRecords(context, user, { affiliation, biography, photoPath }),
		writeAuthUser(context, user)
	])
	return toAccount(context, user, keyPair)
}

function defineFixture(defaults: AccountOverrides) {
	return (context: ServerContext, overrides: AccountOverrides = {}) =>
		createAccount(context, { ...defaults, ...overrides })
}

const DOCTOR = {
	name: 'Kim Minjun',
	role: 'doctor',
	specialty: 'internalMedicine',
	verification: 'verified'
} as const
const RECRUITER_RIGHTS = { isRecruiter: true, recruiterHospitalName: HOSPITAL_NAME }

export const createVerifiedDoctor = defineFixture(DOCTOR)
export const createVerifiedStudent = defineFixture({
	name: 'Lee Seoyeon',
	role: 'student',
	school: '고려대학교',
	affiliation: '',
	verification: 'verified'
})
export const createPendingDoctor = defineFixture({ ...DOCTOR, verification: 'pending' })
export const createRejectedDoctor = defineFixture({
	...DOCTOR,
	verification: 'rejected',
	rejectReason: 'The photo is blurred.'
})
export const createSuspendedDoctor = defineFixture({ ...DOCTOR, accountStatus: 'suspended' })
export const createDeletingDoctor = defineFixture({ ...DOCTOR, accountStatus: 'deleting' })
export const createRecruiter = defineFixture({ ...DOCTOR, ...RECRUITER_RIGHTS, name: 'Park Jiho' })
export const createStaff = defineFixture({
	...RECRUITER_RIGHTS,
	name: 'Choi Yuna',
	role: 'staff',
	termsAcceptance: { version: LEGAL_VERSION, acceptedAt: 0 },
	verification: 'verified'
})
/** Not a member. For one who is, pass `isModerator` to `createVerifiedDoctor`. */
export const createModerator = defineFixture({ isModerator: true })

const DOCTOR_NAMES = ['Kim Seoyeon', 'Park Jiho', 'Lee Hana', 'Choi Doyun']

export function createDoctors(context: ServerContext, count: number) {
	return Promise.all(
		Array.from({ length: count }, (_, index) =>
			createVerifiedDoctor(context, { name: DOCTOR_NAMES[index] ?? `Doctor ${index}` })
		)
	)
}

export function storeBlock({ context, id }: TestAccount, blockedAccount: TestAccount) {
	return context.firestore
		.doc(getUserBlockPath(id, blockedAccount.id))
		.set({ createdAt: context.getTime() })
}

export async function readProfile({ context, id }: TestAccount) {
	return (await context.firestore.doc(`profiles/${id}`).get()).data()
}

/** Returns the account's next sign-in, whose token carries its current claims. */
export async function signInAgain({ context, id, keyPair, readUser }: TestAccount) {
	await createSessionToken(context, id)
	return toAccount(context, await readUser(), keyPair)
}

/** Registers a new device and returns its sign-in. `account` becomes the replaced device. */
export async function replaceDevice(account: TestAccount) {
	const keyPair = createKeyPair()
	const { callApi } = await signInAgain(account)
	await callApi('registerDevice', { publicKey: keyPair.publicKey, shouldReplaceDevice: true })
	return toAccount(account.context, await account.readUser(), keyPair)
}

import { romanize } from 'es-hangul'
import nacl from 'tweetnacl'
import { decodeBase64, encodeBase64 } from 'tweetnacl-util'

import { type User, createUserRecord } from '@core/account/user'
import {
	CREDENTIAL_KINDS,
	type Credential,
	type CredentialSummary
} from '@core/credentials/credential'
import { LEGAL_VERSION } from '@core/legal/legal-documents'
import { getUserSearchTerms } from '@core/members/user-search'
import type { AuditEntry } from '@core/moderation/audit-entry'
import { HOUR_MS } from '@core/time/durations'

import { ensureAuthUser, setVerifiedClaim } from '@functions/account/auth-user'
import { buildProfile } from '@functions/directory/build-profile'
import type { ServerContext } from '@functions/platform/context'

import { SEED_ACCOUNTS } from './seed-accounts'
import { seedImage } from './seed-image'
import { SEED_PEOPLE, type SeedPerson } from './seed-people'

const MEMBERSHIP_AGE_HOURS = 90 * 24
const DECISIONS = { none: null, pending: null, verified: 'approved', rejected: 'rejected' } as const

type RegisteredUser = User & { latestCredential: CredentialSummary }

/** The name is romanised, since the system may have no Hangul font. */
function drawDocument({ name, kind, number }: CredentialSummary): string {
	return `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200" font-family="sans-serif" text-anchor="middle">
		<rect width="900" height="1200" fill="#FFFDF5"/>
		<rect x="30" y="30" width="840" height="1140" fill="none" stroke="#C9AE6B" stroke-width="10"/>
		<text x="450" y="260" font-size="60" font-weight="bold">SAMPLE ${kind.toUpperCase()}</text>
		<text x="450" y="370" font-size="44">No. ${number}</text>
		<text x="450" y="470" font-size="52">${romanize(name).toUpperCase()}</text>
		<path d="M200 600h500M150 680h600M220 760h460" stroke="#E4E0EE" stroke-width="30" stroke-linecap="round"/>
		<circle cx="450" cy="960" r="90" fill="none" stroke="#D9776F" stroke-width="10"/>
	</svg>`
}

function buildUser(
	{ account, qualification, overrides, submittedHoursAgo = MEMBERSHIP_AGE_HOURS }: SeedPerson,
	now: number
): RegisteredUser {
	const { id, email, name, deviceSecretKey } = account
	const { role, specialty, school } = qualification
	const createdAt = now - submittedHoursAgo * HOUR_MS
	const verification = overrides?.verification ?? 'verified'
	const keyPair = deviceSecretKey
		? nacl.box.keyPair.fromSecretKey(decodeBase64(deviceSecretKey))
		: nacl.box.keyPair()

	return {
		...createUserRecord({ id, email, language: 'en', createdAt }),
		...overrides,
		name,
		searchTerms: getUserSearchTerms(account),
		role,
		specialty,
		school,
		verification,
		publicKey: encodeBase64(keyPair.publicKey),
		keyVersion: 1,
		keyRegisteredAt: createdAt,
		termsAcceptance: { version: LEGAL_VERSION, acceptedAt: createdAt },
		latestCredential: {
			...qualification,
			id: `credential-${id}`,
			name,
			kind: CREDENTIAL_KINDS[role],
			submissionNumber: 1,
			submittedAt: createdAt,
			decision: DECISIONS[verification]
		}
	}
}

async function buildCredential(
	context: ServerContext,
	{ id: userId, latestCredential, rejectReason }: RegisteredUser
): Promise<Credential> {
	const credential = { ...latestCredential, userId, rejectReason, certificateImagePath: null }
	if (credential.decision !== null) {
		return {
			...credential,
			imagePath: null,
			reviewedBy: SEED_ACCOUNTS.moderator.id,
			reviewedAt: credential.submittedAt + HOUR_MS
		}
	}
	const imagePath = await seedImage(context, {
		purpose: 'credential',
		ownerId: userId,
		svg: drawDocument(credential)
	})
	return { ...credential, imagePath, reviewedBy: null, reviewedAt: null }
}

function buildDecisionEntry(credential: Credential): Omit<AuditEntry, 'id'> {
	return {
		moderatorId: SEED_ACCOUNTS.moderator.id,
		action: credential.decision === 'approved' ? 'approveCredential' : 'rejectCredential',
		targetType: 'credentials',
		targetId: credential.id,
		reason: credential.rejectReason,
		subjectUserId: credential.userId,
		createdAt: credential.submittedAt + HOUR_MS
	}
}

async function seedPerson(context: ServerContext, person: SeedPerson): Promise<void> {
	const { firestore } = context
	const user = buildUser(person, context.getTime())
	const credential = await buildCredential(context, user)
	const isVerified = user.verification === 'verified'

	const batch = firestore.batch()
	batch.set(firestore.doc(`users/${user.id}`), user)
	batch.set(firestore.doc(`credentials/${credential.id}`), credential)
	batch.set(firestore.doc(`profiles/${user.id}/publicKeys/1`), {
		publicKey: user.publicKey,
		createdAt: user.createdAt
	})
	if (credential.decision !== null) {
		batch.set(firestore.doc(`auditLogs/${credential.id}`), buildDecisionEntry(credential))
	}
	if (isVerified) {
		batch.set(
			firestore.doc(`profiles/${user.id}`),
			buildProfile(user, {
				affiliation: credential.affiliation,
				biography: person.biography ?? '',
				photoPath: null
			})
		)
	}
	await batch.commit()
	await ensureAuthUser(context, user.id)
	await setVerifiedClaim(context, user.id, isVerified)
}

export async function seedMembers(context: ServerContext): Promise<void> {
	await Promise.all(SEED_PEOPLE.map(person => seedPerson(context, person)))
}

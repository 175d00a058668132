import type { User } from '@core/account/user'
import { ApiError } from '@core/api/api-error'
import type { ApiInput, ApiOutput } from '@core/api/operations'
import type { PublicKeyRecord } from '@core/directory/profile'

import { prepareKeyChange } from '../messaging/prepare-key-change'
import { type LocalizedMail, sendUserMail } from '../notifications/send-user-mail'
import type { RequestContext } from '../platform/context'
import { getRecord } from '../platform/documents'

const DEVICE_REPLACED_MAIL: LocalizedMail = {
	en: {
		subject: 'A new device is using your Wardroom account',
		text: 'Your Wardroom account has moved to a new device, and the previous one was signed out.\n\nIf this was not you, change your e-mail password, then sign in to Wardroom on your own phone.'
	},
	ko: {
		subject: '[워드룸] 새 기기에서 계정을 사용하기 시작했습니다',
		text: '워드룸 계정이 새 기기로 옮겨져 이전 기기에서는 로그아웃되었습니다.\n\n본인이 아니라면 이메일 비밀번호를 바꾼 뒤 본인 휴대폰에서 워드룸에 다시 로그인해 주세요.'
	}
}

function assertCanReplaceDevice(
	user: User,
	sessionNumber: number,
	shouldReplaceDevice: boolean
): void {
	if (!shouldReplaceDevice) {
		throw new ApiError(
			'device-already-registered',
			`keyVersion=${user.keyVersion} is active and shouldReplaceDevice is false`
		)
	}
	// minSessionNumber cannot revoke a sign-in that is later than the caller's.
	if (sessionNumber < user.lastSessionNumber) {
		throw new ApiError(
			'session-revoked',
			`sessionNumber is ${sessionNumber}; replacing a device requires ${user.lastSessionNumber}`
		)
	}
}

export async function registerDevice(
	context: RequestContext,
	{ publicKey, shouldReplaceDevice }: ApiInput<'registerDevice'>
): Promise<ApiOutput<'registerDevice'>> {
	const { caller, firestore, sessionNumber } = context
	const userReference = firestore.doc(`users/${caller.id}`)
	const profileReference = firestore.doc(`profiles/${caller.id}`)

	const result = await firestore.runTransaction(async transaction => {
		const user = await getRecord<User>(userReference, transaction)
		if (user.publicKey === publicKey)
			return { keyVersion: user.keyVersion, isReplacement: false }

		const isReplacement = user.publicKey !== null
		if (isReplacement) assertCanReplaceDevice(user, sessionNumber, shouldReplaceDevice)

		const keyVersion = user.keyVersion + 1
		const keyRecord: PublicKeyRecord = { publicKey, createdAt: context.getTime() }
		const profile = await transaction.get(profileReference)
		const updateConversations = await prepareKeyChange(context, transaction, keyVersion)

		updateConversations()
		transaction.create(
			profileReference.collection('publicKeys').doc(String(keyVersion)),
			keyRecord
		)
		if (profile.exists) transaction.update(profileReference, { publicKey, keyVersion })
		transaction.update(userReference, {
			publicKey,
			keyVersion,
			keyRegisteredAt: keyRecord.createdAt,
			...(isReplacement && {
				minSessionNumber: sessionNumber,
				deviceSessionNumber: sessionNumber
			})
		})
		return { keyVersion, isReplacement }
	})

	if (result.isReplacement) await sendUserMail(context, caller, DEVICE_REPLACED_MAIL)
	return { keyVersion: result.keyVersion }
}

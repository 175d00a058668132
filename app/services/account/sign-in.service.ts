import { signInWithCustomToken } from 'firebase/auth'

import type { VerifyCodeInput } from '@core/account/sign-in.schema'

import type { AppServices } from '../app-services'

export async function signInWithCode(
	{ firebase, verifyCode }: AppServices,
	input: VerifyCodeInput
): Promise<void> {
	const { token } = await verifyCode(input)
	await signInWithCustomToken(firebase.auth, token)
}

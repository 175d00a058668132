import { refreshAccount } from '@/services/account/account.service'

import { createVerifiedDoctor } from '@tests/support/accounts'
import { createSharedServerContext } from '@tests/support/server-context'
import { openTestSession } from '@tests/support/test-session'
import { waitUntil } from '@tests/support/wait-until'

it('keeps a change to the account that arrives during a token refresh', async () => {
	const doctor = await createVerifiedDoctor(createSharedServerContext())
	const { session } = await openTestSession(doctor)
	jest.spyOn(session.firebase.auth.currentUser, 'getIdTokenResult').mockImplementationOnce(
		async () => {
			await doctor.updateUser({ pointBalance: 100 })
			await waitUntil(() => session.account.getState().user.pointBalance === 100)
			return { claims: { verified: true } }
		}
	)

	await refreshAccount(session)

	expect(session.account.getState().user.pointBalance).toBe(100)
})

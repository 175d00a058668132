import type { User } from '@core/account/user'

/** Which part of the app an account reaches. `pending` includes a rejected registration. */
export type AccountStage =
	'unregistered' | 'pending' | 'suspended' | 'deleting' | 'member' | 'staff'

export function getAccountStage(user: User, hasVerifiedClaim: boolean): AccountStage {
	if (user.accountStatus !== 'active') return user.accountStatus
	if (user.verification === 'none') return 'unregistered'
	if (user.verification !== 'verified' || !hasVerifiedClaim) return 'pending'
	return user.role === 'staff' ? 'staff' : 'member'
}

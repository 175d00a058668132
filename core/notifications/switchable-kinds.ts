import { hasRecruiterRights, isMember } from '../account/access'
import type { User } from '../account/user'
import type { NotificationKind } from './notification'

/** A reminder has no switch: the user sets and removes each one. */
type SwitchableKind = Exclude<NotificationKind, 'eventReminder'>

/** Returns the kinds that the server can send to `user`. */
export function getSwitchableKinds(user: User): SwitchableKind[] {
	const kinds: SwitchableKind[] = isMember(user)
		? ['message', 'comment', 'reply', 'postHidden', 'applicationStatus', 'credentialDecision']
		: []
	if (hasRecruiterRights(user)) kinds.push('newApplication')
	else if (user.role === 'doctor') kinds.push('recruiterDecision')
	return kinds
}

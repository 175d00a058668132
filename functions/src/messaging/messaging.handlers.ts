import type { messagingContract } from '@core/messaging/messaging.contract'

import type { DomainHandlers } from '../platform/domain-request'
import { addGroupMembers, createGroup, leaveGroup, removeGroupMember, renameGroup } from './groups'
import {
	checkDelivery,
	deleteMessageForEveryone,
	deleteMessageForMe,
	getMessageImageUrl
} from './message-operations'
import { openConversation } from './open-conversation'
import { publishKeyEpoch } from './publish-key-epoch'
import { sendShooter } from './send-shooter'
import { openWhisper, purgeWhispers } from './whispers'

export const messagingHandlers: DomainHandlers<typeof messagingContract> = {
	openConversation,
	createGroup,
	renameGroup,
	addGroupMembers,
	removeGroupMember,
	leaveGroup,
	publishKeyEpoch,
	sendShooter,
	checkDelivery,
	openWhisper,
	purgeWhispers,
	deleteMessageForMe,
	deleteMessageForEveryone,
	getMessageImageUrl
}

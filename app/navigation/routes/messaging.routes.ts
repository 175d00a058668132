import { ConversationScreen } from '@/components/screens/conversation/ConversationScreen'
import { AddGroupMembersScreen } from '@/components/screens/group/AddGroupMembersScreen'
import { GroupDetailsScreen } from '@/components/screens/group/GroupDetailsScreen'
import { NewGroupScreen } from '@/components/screens/group/NewGroupScreen'
import { NewChatScreen } from '@/components/screens/new-conversation/NewChatScreen'
import { NewShooterScreen } from '@/components/screens/new-conversation/NewShooterScreen'
import { NewWhisperScreen } from '@/components/screens/new-conversation/NewWhisperScreen'
import { SafetyNumberScreen } from '@/components/screens/safety-number/SafetyNumberScreen'

import type { RouteTable } from '../route-table'

export type MessagingRouteParams = {
	Conversation: { conversationId: string }
	NewChat: undefined
	NewShooter: undefined
	NewWhisper: undefined
	NewGroup: undefined
	GroupDetails: { conversationId: string }
	AddGroupMembers: { conversationId: string }
	SafetyNumber: { userId: string }
}

export const messagingRoutes: RouteTable<MessagingRouteParams> = {
	Conversation: { component: ConversationScreen, audiences: ['member'] },
	NewChat: { component: NewChatScreen, audiences: ['member'] },
	NewShooter: { component: NewShooterScreen, audiences: ['member'] },
	NewWhisper: { component: NewWhisperScreen, audiences: ['member'] },
	NewGroup: { component: NewGroupScreen, audiences: ['member'] },
	GroupDetails: { component: GroupDetailsScreen, audiences: ['member'] },
	AddGroupMembers: { component: AddGroupMembersScreen, audiences: ['member'] },
	SafetyNumber: { component: SafetyNumberScreen, audiences: ['member'] }
}

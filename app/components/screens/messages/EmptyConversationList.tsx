import CheckCheck from 'lucide-react-native/icons/check-check'
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus'
import SearchX from 'lucide-react-native/icons/search-x'
import Timer from 'lucide-react-native/icons/timer'
import Users from 'lucide-react-native/icons/users'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/ui'
import { useAppNavigation } from '@/hooks/useAppNavigation'

import type { ConversationFilter } from './useConversationListQuery'

const EMPTY_STATES = {
	all: { icon: MessageSquarePlus, nextStep: { label: 'empty.findColleague', route: 'NewChat' } },
	unread: { icon: CheckCheck, nextStep: null },
	group: { icon: Users, nextStep: { label: 'newGroup', route: 'NewGroup' } },
	whisper: { icon: Timer, nextStep: { label: 'empty.sendWhisper', route: 'NewWhisper' } },
	search: { icon: SearchX, nextStep: { label: 'empty.findColleague', route: 'NewChat' } }
} as const

export function EmptyConversationList({
	view
}: {
	view: ConversationFilter | 'search'
}): ReactElement {
	const { t } = useTranslation('messaging')
	const navigation = useAppNavigation()
	const { icon, nextStep } = EMPTY_STATES[view]

	return (
		<EmptyState
			icon={icon}
			title={t(`empty.${view}.title`)}
			message={t(`empty.${view}.message`)}
			action={
				nextStep
					? {
							label: t(nextStep.label),
							onPress: () => navigation.navigate(nextStep.route)
						}
					: undefined
			}
		/>
	)
}

import { type MemberDescription, formatMemberSubtitle } from '@core/directory/member-subtitle'
import { useLanguage } from '@core/hooks/useLanguage'

export function useMemberSubtitle(): (member: MemberDescription) => string {
	const language = useLanguage()
	return member => formatMemberSubtitle(member, language)
}

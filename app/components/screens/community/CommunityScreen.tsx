export function CommunityScreen(): null {
	return null
}

export function RecruiterDashboardScreen(): null {
	return null
}
